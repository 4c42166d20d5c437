import { partyOf, type Party } from '@tutanak/domain';
import { router } from 'expo-router';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OnePhonePlan } from '../../parts/one-phone/one-phone-plan.tsx';
import { SignedVersionCard } from '../../parts/one-phone/signed-version-card.tsx';
import { useContinue } from '../../parts/report/navigation.ts';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { useSeparation } from '../../parts/report/use-separation.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { Button, EmptyState, FailureNotice, Screen } from '../../ui/index.ts';
import { InviteCode } from './invite-code.tsx';

export const InviteScreen = withReport(InviteStep, { editing: true });

function InviteStep(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const goOn = useContinue('invite');
  return (
    <Screen
      title={t('step.invite')}
      footer={
        <>
          {!partyOf(report, 'B') && (
            <Button
              kind="plain"
              label={t('onePhone.entry')}
              onPress={() => router.push(`/reports/${report.id}/one-phone`)}
            />
          )}
          <Button label={t('common.continue')} onPress={goOn} />
        </>
      }
    >
      <SyncNotice />
      <SecondDriver />
    </Screen>
  );
}

function SecondDriver(): ReactNode {
  const report = useReport();
  const second = partyOf(report, 'B');
  if (!second) return <InviteCode />;
  if (report.signing) return <SignedVersionCard signing={report.signing} />;
  return second.verified ? <JoinedDriver driver={second} /> : <OnePhonePlan />;
}

function JoinedDriver({ driver }: { driver: Party }): ReactNode {
  const { t } = useTranslation();
  const removal = useSeparation();
  return (
    <>
      <EmptyState
        tone="success"
        icon={UserCheck}
        title={t('invite.joined', { name: driver.fullName })}
        text={driver.maskedId}
      />
      <FailureNotice failure={removal.failure} />
      <Button
        kind="plainDanger"
        label={t('invite.wrongPerson')}
        busy={removal.busy}
        onPress={removal.run}
      />
    </>
  );
}
