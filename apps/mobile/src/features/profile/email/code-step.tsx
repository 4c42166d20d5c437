import { EMAIL_CODE, parseEmailCode } from '@tutanak/domain';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../parts/use-action.ts';
import { useSession } from '../../../session/use-session.ts';
import {
  Button,
  Column,
  FailureNotice,
  Screen,
  showGoodNews,
  Text,
  TextField,
} from '../../../ui/index.ts';
import { useAdoptProfile } from '../use-profile.ts';
import { useSendCode } from './use-send-code.ts';

interface CodeStepProps {
  address: string;
  onChangeAddress: () => void;
  onVerified: () => void;
}

export function CodeStep({ address, onChangeAddress, onVerified }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const adoptProfile = useAdoptProfile();
  const [{ typed, checked }, setEntry] = useState({ typed: '', checked: false });
  const parsed = parseEmailCode(typed);

  const verify = useAction(async (code: string) => {
    await adoptProfile(await api.verifyEmail(code));
    showGoodNews(t('email.done'));
    router.dismissTo('/profile');
    onVerified();
  });
  const resend = useSendCode(() => {
    setEntry({ typed, checked: false });
    showGoodNews(t('email.resent'));
  });

  function submit(): void {
    setEntry({ typed, checked: true });
    if (parsed.ok) verify.run(parsed.value);
  }

  const refusal = verify.failure && t(`failure.${verify.failure}`);
  const error = parsed.ok ? refusal : t(`mistake.${parsed.reason}`);
  return (
    <Screen
      title={t('email.title')}
      footer={<Button label={t('email.verify')} busy={verify.busy} onPress={submit} />}
    >
      <Text>{t('email.sentTo', { address, minutes: EMAIL_CODE.minutes })}</Text>
      <TextField
        label={t('email.code')}
        hint={t('email.codeHint')}
        value={typed}
        onChangeText={(text) => setEntry({ typed: text, checked: false })}
        error={checked ? error : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <FailureNotice failure={resend.failure} />
      <Column gap="xs">
        <Button
          kind="secondary"
          label={t('email.resend')}
          busy={resend.busy}
          onPress={() => resend.run(address)}
        />
        <Button kind="plain" label={t('email.changeAddress')} onPress={onChangeAddress} />
      </Column>
    </Screen>
  );
}
