import { isOpen, partyOf } from '@tutanak/domain';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushInvitation } from '../../parts/notifications/push-invitation.tsx';
import { changeStep } from '../../parts/report/navigation.ts';
import { OnePhoneOffer } from '../../parts/report/one-phone-offer.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { missingToAgree } from '../../reports/agreement.ts';
import { guestOf } from '../../reports/document.ts';
import { Button, Notice, Screen, Text } from '../../ui/index.ts';
import { AgreeButtons } from './agree-buttons.tsx';
import { ChangeList } from './change-list.tsx';
import { DoubtList } from './doubt-list.tsx';
import { MissingList } from './missing-list.tsx';
import { SigningButtons } from './signing-buttons.tsx';
import { WholeReport } from './whole-report.tsx';

export const ReviewScreen = withReport(Review, { step: 'review' });

function Review(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const onOnePhone = useDocument((document) => guestOf(document) !== null);
  const waitsForOther = useDocument((document) =>
    missingToAgree(document).some(({ role }) => role !== report.myRole),
  );

  return (
    <Screen title={t('step.review')} footer={isOpen(report) && <Buttons onOnePhone={onOnePhone} />}>
      <SyncNotice />
      <ChangeList />
      <WholeReport report={report}>
        <DoubtList />
        <MissingList />
        {waitsForOther && !onOnePhone && (
          <>
            <PushInvitation about="otherDriver" />
            <OnePhoneOffer />
          </>
        )}
      </WholeReport>
      <Notice
        tone="info"
        title={t(onOnePhone ? 'signature.meaningTitle' : 'review.meaningTitle')}
        text={t('review.meaning')}
      />
    </Screen>
  );
}

function Buttons({ onOnePhone }: { onOnePhone: boolean }): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  if (onOnePhone) return <SigningButtons />;
  if (partyOf(report, 'B')?.verified) return <AgreeButtons />;

  return (
    <>
      <Text variant="caption" colour="muted" centred aria-live="polite">
        {t('missing.second_driver')}
      </Text>
      <Button
        icon={UserPlus}
        label={t('resume.other-driver')}
        onPress={() => changeStep(report.id, 'other-driver')}
      />
    </>
  );
}
