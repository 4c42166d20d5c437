import { isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Screen } from '../../../ui/index.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { useReport } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { AgreeButtons } from './agree-buttons.tsx';
import { ChangeList } from './change-list.tsx';
import { DoubtList } from './doubt-list.tsx';
import { MissingList } from './missing-list.tsx';
import { WholeReport } from './whole-report.tsx';

export const ReviewScreen = withReport(Review, { editing: true });

function Review(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  return (
    <Screen title={t('step.review')} footer={isOpen(report) && <AgreeButtons />}>
      <SyncNotice />
      <ChangeList />
      <DoubtList />
      <MissingList />
      <WholeReport report={report} />
      <Notice tone="info" title={t('review.meaningTitle')} text={t('review.meaning')} />
    </Screen>
  );
}
