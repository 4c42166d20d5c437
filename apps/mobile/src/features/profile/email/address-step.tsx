import { parseEmail } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../../parts/use-action.ts';
import { useSession } from '../../../session/use-session.ts';
import {
  Button,
  Card,
  FailureNotice,
  Screen,
  showGoodNews,
  Tag,
  Text,
  TextField,
} from '../../../ui/index.ts';
import { useAdoptProfile, useProfile } from '../use-profile.ts';
import { useSendCode } from './use-send-code.ts';

interface AddressStepProps {
  typed: string;
  onType: (typed: string) => void;
  onCodeSent: (address: string) => void;
}

export function AddressStep({ typed, onType, onCodeSent }: AddressStepProps): ReactNode {
  const { t } = useTranslation();
  const verified = useProfile().data?.email ?? null;
  const [checked, setChecked] = useState(false);
  const sendCode = useSendCode(onCodeSent);
  const address = parseEmail(typed);

  function submit(): void {
    setChecked(true);
    if (address.ok && !sendCode.busy) sendCode.run(address.value);
  }

  return (
    <Screen
      title={t('email.title')}
      footer={
        <>
          <FailureNotice failure={sendCode.failure} />
          <Button label={t('email.sendCode')} busy={sendCode.busy} onPress={submit} />
        </>
      }
    >
      <Text>{t('email.why')}</Text>
      {verified !== null && <VerifiedAddress address={verified} />}
      <TextField
        label={t(verified ? 'email.newAddress' : 'email.address')}
        value={typed}
        onChangeText={onType}
        error={checked && !address.ok ? t(`mistake.${address.reason}`) : null}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

function VerifiedAddress({ address }: { address: string }): ReactNode {
  const { t } = useTranslation();
  const { api } = useSession();
  const adoptProfile = useAdoptProfile();
  const remove = useAction(async () => {
    await adoptProfile(await api.removeEmail());
    showGoodNews(t('email.removed'));
  });
  return (
    <Card>
      <Tag tone="success" label={t('email.verified')} />
      <Text variant="strong">{address}</Text>
      <FailureNotice failure={remove.failure} />
      <Button
        kind="plainDanger"
        label={t('email.remove')}
        busy={remove.busy}
        onPress={remove.run}
      />
    </Card>
  );
}
