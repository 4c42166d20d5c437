import { isSame, parseJoinCode, parseJoinLink } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Scanner } from '../../parts/scanner.tsx';
import type { JoinAttempt } from '../../reports/joining.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, FieldError, Screen, Section, TextField } from '../../ui/index.ts';

type Refused = Extract<JoinAttempt, { status: 'refused' }> | null;

export function CodeEntry({ refused }: { refused: Refused }): ReactNode {
  const { t } = useTranslation();
  const { joining } = useSession();
  const [typed, setTyped] = useState(refused?.request.code ?? '');
  const [checked, setChecked] = useState(false);
  const code = parseJoinCode(typed);

  function join(): void {
    if (code.ok) joining.begin({ code: code.value, reportId: null });
    else setChecked(true);
  }

  return (
    <Screen
      title={t('join.title')}
      footer={
        <>
          <FailureNotice failure={refused?.reason ?? null} />
          <Button label={t('join.join')} onPress={join} />
        </>
      }
    >
      <Section title={t('join.scan')} hint={t('join.scanHint')}>
        <InviteScanner refused={refused} />
      </Section>
      <TextField
        label={t('join.code')}
        value={typed}
        onChangeText={setTyped}
        error={checked && !code.ok ? t(`mistake.${code.reason}`) : null}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="join"
        onSubmitEditing={join}
        style={styles.code}
      />
    </Screen>
  );
}

function InviteScanner({ refused }: { refused: Refused }): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { joining } = useSession();
  const [strangeCode, setStrangeCode] = useState(false);

  function read(text: string): void {
    const link = parseJoinLink(text);
    if (!link.ok) return setStrangeCode(true);
    // The camera is probably still pointing at the link that is being tried, or was just refused.
    if (joining.attempt.getState()?.status === 'trying' || isSame(link.value, refused?.request))
      return;
    haptics.tap();
    joining.begin(link.value);
  }

  return (
    <>
      <Scanner onScan={read} />
      <FieldError error={strangeCode ? t('join.notAJoinLink') : null} />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});
