import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../ui/index.ts';
import { useReport } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { WholeReport } from './whole-report.tsx';

export const ReadScreen = withReport(Read);

function Read(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  return (
    <Screen title={t('report.title')}>
      <WholeReport report={report} />
    </Screen>
  );
}
