import { isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { Notice, Screen } from '../../ui/index.ts';
import { AgreeButtons } from './agree-buttons.tsx';
import { ChangeList } from './change-list.tsx';
import { DoubtList } from './doubt-list.tsx';
import { MissingList } from './missing-list.tsx';
import { SigningButtons } from './signing-buttons.tsx';
import { WholeReport } from './whole-report.tsx';

export const ReviewScreen = withReport(Review, { editing: true });

function Review(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const onOnePhone = useDocument(({ handover }) => handover !== null);
  const buttons = onOnePhone ? <SigningButtons /> : <AgreeButtons />;
  return (
    <Screen title={t('step.review')} footer={isOpen(report) && buttons}>
      <SyncNotice />
      <ChangeList />
      <DoubtList />
      <MissingList />
      <WholeReport report={report} />
      <Notice
        tone="info"
        title={t(onOnePhone ? 'signature.meaningTitle' : 'review.meaningTitle')}
        text={t('review.meaning')}
      />
    </Screen>
  );
}
