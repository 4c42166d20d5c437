import Merge from 'lucide-react-native/icons/merge';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportFacts } from '../../parts/report-card/report-card.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { useAction } from '../../parts/use-action.ts';
import { bringAlong, findOwnStart } from '../../reports/commands/bring-along.ts';
import { ownerRole } from '../../reports/document.ts';
import type { ListedReport } from '../../reports/report-list.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { stepToResume } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';

/** Leads a driver who has just joined on to their details. */
export function Joined({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports } = useSession();
  const document = reports.get(reportId);
  const [ownStart] = useState(() => document && findOwnStart(reports, shownReport(document)));

  function enter(): void {
    // Of two drivers who scan each other, the later is led back to their own report.
    enterReport(
      reportId,
      document && ownerRole(document) === 'A' ? stepToResume(document) : 'details',
    );
  }

  const arrive = useEffectEvent(() => {
    if (!ownStart) enter();
  });
  useEffect(() => arrive(), []);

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
          <Button kind="plain" label={t('bringAlong.no')} disabled={bring.busy} onPress={onDone} />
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
