import { REPORT_STATES, type ReportState } from '@tutanak/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportCard } from '../../parts/report-card/report-card.tsx';
import { useReportList } from '../../parts/report-card/use-report-list.ts';
import { ObstacleNotice } from '../../parts/report/obstacle-notice.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, Chip, Column, EmptyState, Inline, ListScreen } from '../../ui/index.ts';

export function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { reportSync } = useSession();
  const reports = useReportList();
  const [picked, setPicked] = useState<ReportState | null>(null);
  const states = REPORT_STATES.filter((state) => reports.some((report) => report.state === state));
  const filter = states.find((state) => state === picked);

  return (
    <ListScreen
      title={t('reports.title')}
      items={filter ? reports.filter(({ state }) => state === filter) : reports}
      keyOf={({ id }) => id}
      renderItem={(report) => <ReportCard report={report} />}
      onRefresh={() => reportSync.refreshList()}
      header={
        <Column gap="md">
          <ObstacleNotice consequence={t('sync.maybeOutdated')} />
          {states.length > 1 && (
            <Inline wrap>
              <Chip
                role="radio"
                label={t('reports.all')}
                checked={!filter}
                onPress={() => setPicked(null)}
              />
              {states.map((state) => (
                <Chip
                  key={state}
                  role="radio"
                  label={t(`state.${state}`)}
                  checked={state === filter}
                  onPress={() => setPicked(state)}
                />
              ))}
            </Inline>
          )}
        </Column>
      }
      empty={
        <EmptyState icon={FileText} title={t('reports.none')} text={t('reports.noneHint')}>
          <Button label={t('home.newReport')} onPress={() => router.push('/start')} />
        </EmptyState>
      }
    />
  );
}
