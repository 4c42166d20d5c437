import Merge from 'lucide-react-native/icons/merge';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportFacts } from '../../parts/report-card/report-card.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { useAction } from '../../parts/use-action.ts';
import { bringAlong, findOwnStart } from '../../reports/commands/bring-along.ts';
import { ownerRole } from '../../reports/document.ts';
import type { ListedReport } from '../../reports/report-list.ts';
import { shownReport, type ShownReport } from '../../reports/shown-report.ts';
import { stepToResume } from '../../reports/steps.ts';
import type { Session } from '../../session/session.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';

/** Leads a driver who has just joined on to their details. */
export function Joined({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { reports } = session;
  const document = reports.get(reportId);
  const [ownStart] = useState(() => document && findWorkToBring(session, shownReport(document)));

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

/** A driver may have begun signed out, and signed in only to join. */
function findWorkToBring(
  { reports, signedOutWork }: Session,
  joined: ShownReport,
): ListedReport | undefined {
  const signedOut = signedOutWork ? findOwnStart(signedOutWork.reports, joined) : undefined;
  const document = signedOut && signedOutWork?.reports.get(signedOut.id);
  return (
    findOwnStart(reports, joined) ??
    (document && signedOutWork?.needsAsking(document) ? signedOut : undefined)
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
    const signedOut = session.signedOutWork?.reports.get(ownStart.id);
    if (signedOut) await session.signedOutWork?.moveIn(signedOut);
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
