import { BLANK_SECTION, dayInIstanbul, isSame, type ReportSummary } from '@tutanak/domain';
import Merge from 'lucide-react-native/icons/merge';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useVehicleChoices } from '../../parts/fields/vehicle-picker.tsx';
import { ReportFacts } from '../../parts/report-card/report-card.tsx';
import { enterReport } from '../../parts/report/navigation.ts';
import { bringAlong, findOwnStart } from '../../reports/commands/bring-along.ts';
import { ownSection } from '../../reports/document.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

/** Fills in what is known about the driver who has just joined, and leads on to their details. */
export function Joined({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports, savedDetails, joining } = useSession();
  const report = reports.get(reportId)?.server;
  const [vehicle] = useVehicleChoices(dayInIstanbul(report?.scene.occurredAt ?? new Date()));
  // Whoever claims a report has already written their part, and signed it.
  const isClaim = Boolean(report?.signing);
  const [ownStart] = useState(() =>
    report && !isClaim ? findOwnStart(reports, report.scene.occurredAt) : undefined,
  );

  function enter(): void {
    const known = { ...savedDetails.get().driver, ...vehicle };
    // Scanning the code a second time must not replace what the driver has written since.
    reports.edit(reportId, (document) =>
      isSame(ownSection(document), BLANK_SECTION) ? withPartyEdit(document, known) : document,
    );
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
  ownStart: ReportSummary;
  reportId: string;
  onDone: () => void;
}

function BringAlong({ ownStart, reportId, onDone }: BringAlongProps): ReactNode {
  const { t } = useTranslation();
  const device = useDevice();
  const { reports } = useSession();
  const bring = useAction(async () => {
    await bringAlong({ device, reports }, ownStart.id, reportId);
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
