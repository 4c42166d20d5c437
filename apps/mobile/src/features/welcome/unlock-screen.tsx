import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../parts/use-action.ts';
import { isOwnersNumber } from '../../reports/commands/identity.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Screen, TextField } from '../../ui/index.ts';

/** In place of a report that was made while signed out, until its driver's number is typed again. */
export function UnlockScreen({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const [typed, setTyped] = useState('');
  const [refused, setRefused] = useState<string | null>(null);

  const unlock = useAction(async () => {
    if (await isOwnersNumber(session, reportId, typed)) session.unlockedReportId.setState(reportId);
    else setRefused(typed);
  });

  return (
    <Screen
      title={t('report.title')}
      footer={<Button label={t('common.open')} busy={unlock.busy} onPress={unlock.run} />}
    >
      <EmptyState
        icon={LockKeyhole}
        title={t('signedOut.locked')}
        text={t('signedOut.lockedHint')}
      />
      <TextField
        label={t('identity.national_id')}
        value={typed}
        onChangeText={setTyped}
        error={typed === refused ? t('signedOut.wrongNumber') : null}
        inputMode="numeric"
        autoComplete="off"
        onSubmitEditing={() => unlock.run()}
      />
      <FailureNotice failure={unlock.failure} onRetry={unlock.run} />
    </Screen>
  );
}
