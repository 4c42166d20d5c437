import { isOpen } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PushInvitation } from '../../parts/notifications/push-invitation.tsx';
import { OnePhoneOffer } from '../../parts/report/one-phone-offer.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useAsk } from '../../parts/use-ask.ts';
import { missingToAgree } from '../../reports/agreement.ts';
import { guestOf, isLent } from '../../reports/document.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { Button, Notice, Screen } from '../../ui/index.ts';
import { ChangeList } from './change-list.tsx';
import { DoubtList } from './doubt-list.tsx';
import { MissingList } from './missing-list.tsx';
import { ReviewButtons } from './review-buttons.tsx';
import { WholeReport } from './whole-report.tsx';

export const ReviewScreen = withReport(Review, { step: 'review' });

function Review(): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const document = useDocument((whole) => whole);
  const [wantsChange, setWantsChange] = useState(false);
  const report = shownReport(document);
  const onOnePhone = guestOf(document) !== null;
  const waitsForOther =
    !onOnePhone && missingToAgree(document).some(({ role }) => role !== report.myRole);
  const guardsSignature = !isLent(document) && guestProgress(document) === 'signed' && !wantsChange;
  const question = t('signature.voiding', { returnObjects: true });

  return (
    <Screen title={t('step.review')} footer={isOpen(report) && <ReviewButtons />}>
      <SyncNotice />
      <ChangeList />
      <WholeReport report={report} readOnly={guardsSignature}>
        <DoubtList />
        <MissingList />
        {waitsForOther && <PushInvitation about="otherDriver" />}
        <OnePhoneOffer />
      </WholeReport>
      {guardsSignature && (
        <Button
          kind="plain"
          label={question.action}
          onPress={() => ask(question).then(setWantsChange)}
        />
      )}
      <Notice
        tone="info"
        title={t(onOnePhone ? 'signature.meaningTitle' : 'review.meaningTitle')}
        text={t('review.meaning')}
      />
    </Screen>
  );
}
