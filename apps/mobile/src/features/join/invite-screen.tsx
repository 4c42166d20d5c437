import { partyOf, type Party } from '@tutanak/domain';
import QrCode from 'lucide-react-native/icons/qr-code';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInButton } from '../../parts/account/sign-in-button.tsx';
import { useContinue } from '../../parts/report/navigation.ts';
import { OnePhoneOffer } from '../../parts/report/one-phone-offer.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { useSeparation } from '../../parts/report/use-separation.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Screen } from '../../ui/index.ts';
import { InviteCode } from './invite-code.tsx';

export const InviteScreen = withReport(Invite, { step: 'other-driver' });

function Invite(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const report = useReport();
  const goOn = useContinue('other-driver');
  const second = partyOf(report, 'B');

  if (!account) {
    return (
      <Screen
        title={t('invite.title')}
        footer={<SignInButton label={t('auth.signIn')} nextPath={`/reports/${report.id}/invite`} />}
      >
        <EmptyState
          icon={QrCode}
          title={t('signedOut.toInvite')}
          text={t('signedOut.toInviteHint')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('invite.title')}
      footer={<Button label={t('common.continue')} onPress={goOn} />}
    >
      <SyncNotice />
      {second?.verified ? <JoinedDriver driver={second} /> : <InviteCode />}
      <OnePhoneOffer onChosen={goOn} />
    </Screen>
  );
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
