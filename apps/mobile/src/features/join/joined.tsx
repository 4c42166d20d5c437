import Merge from 'lucide-react-native/icons/merge';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportFacts } from '../../parts/report-card/report-card.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { bringAlong, findOwnStart } from '../../reports/commands/bring-along.ts';
import type { ListedReport } from '../../reports/report-list.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

/** Leads a driver who has just joined on to their details. */
export function Joined({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports, joining } = useSession();
  const document = reports.get(reportId);
  const report = document && shownReport(document);
  // Whoever claims a report has already written their part, and signed it.
  const isClaim = Boolean(report?.signing);
  const [ownStart] = useState(() =>
    report && !isClaim ? findOwnStart(reports, report.scene.occurredAt) : undefined,
  );

  function enter(): void {
    enterReport(reportId, isClaim ? 'review' : 'details');
  }

  const arrive = useEffectEvent(() => {
    if (!ownStart) enter();
  });
  useEffect(() => {
    arrive();
    return () => joining.forget();
  }, [joining]);

  if (ownStart) return <BringAlong ownStart={ownStart} reportId={reportId} onDone={enter} />;
  return (
    <Screen title={t('join.title')}>
      <Loading />
    </Screen>
  );
}

interface BringAlongProps {
  ownStart: ListedReport;
  reportId: string;
  onDone: () => void;
}

function BringAlong({ ownStart, reportId, onDone }: BringAlongProps): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const bring = useAction(async () => {
    await bringAlong(session, ownStart.id, reportId);
    onDone();
  });
  return (
    <Screen
      title={t('join.title')}
      footer={
        <>
          <FailureNotice failure={bring.failure} />
          <Button kind="plain" label={t('bringAlong.no')} onPress={onDone} />
          <Button label={t('bringAlong.yes')} busy={bring.busy} onPress={bring.run} />
        </>
      }
    >
      <EmptyState icon={Merge} title={t('bringAlong.title')} text={t('bringAlong.text')} />
      <Card>
        <ReportFacts report={ownStart} />
      </Card>
    </Screen>
  );
}
