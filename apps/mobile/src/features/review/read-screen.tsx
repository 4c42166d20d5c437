import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { Screen } from '../../ui/index.ts';
import { WholeReport } from './whole-report.tsx';

export const ReadScreen = withReport(Read);

function Read(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  return (
    <Screen title={t('report.title')}>
      <WholeReport report={report} readOnly />
    </Screen>
  );
}
