import { isSame, parseJoinCode } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { admissionIn, type JoinAttempt } from '../../reports/joining.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import {
  Button,
  FailureNotice,
  FieldError,
  Notice,
  RADIUS,
  Screen,
  Section,
  SPACE,
  TextField,
  useColours,
} from '../../ui/index.ts';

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
        <Scanner refused={refused} />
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

function Scanner({ refused }: { refused: Refused }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { QrScanner, haptics, otherApps } = useDevice();
  const { joining } = useSession();
  const [strangeCode, setStrangeCode] = useState(false);

  function read(text: string): void {
    const link = admissionIn(text);
    if (!link) return setStrangeCode(true);
    // The camera is probably still pointing at the link that was just refused.
    if (joining.isUnderWay() || isSame(link, refused?.request)) return;
    haptics.tap();
    joining.begin(link);
  }

  const toSettings = { label: t('common.openSettings'), onPress: otherApps.openSettings };
  return (
    <>
      <View style={[styles.viewfinder, { backgroundColor: colours.mutedTint }]}>
        <QrScanner
          onScan={read}
          whenDenied={<Notice tone="neutral" text={t('join.cameraDenied')} action={toSettings} />}
        />
      </View>
      <FieldError error={strangeCode ? t('join.notAJoinLink') : null} />
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    minHeight: 260,
    justifyContent: 'center',
    padding: SPACE.lg,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  code: { fontSize: 24, letterSpacing: 4, textAlign: 'center' },
});
