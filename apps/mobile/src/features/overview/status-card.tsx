import { decisionExpectedBy, formatDay, isOpen, otherRole, partyOf } from '@tutanak/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useHandInPeriod } from '../../parts/report-card/use-hand-in-period.ts';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { useNow } from '../../parts/use-now.ts';
import { correctionOf } from '../../reports/report-list.ts';
import { useSession } from '../../session/use-session.ts';
import { Card, EmptyState, Notice, Text } from '../../ui/index.ts';
import { VerdictNotes } from './result-card.tsx';
import { whatNext } from './what-next.ts';

export function StatusCard(): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const report = useReport();
  const isCorrected = useStore(
    useSession().reports.list,
    (list) => correctionOf(report.id, list) !== undefined,
  );
  const next = useDocument((document) => whatNext(document, now, { isCorrected }));
  const handIn = useHandInPeriod(report.scene.occurredAt);
  const { outcome } = report;
  const words = t(`next.${next}`, {
    returnObjects: true,
    name: partyOf(report, otherRole(report.myRole))?.fullName,
    day: 'submittedAt' in outcome ? formatDay(decisionExpectedBy(outcome.submittedAt)) : '',
  });

  if (next === 'delivery' || next === 'verdict')
    return (
      <Card>
        <EmptyState tone="success" icon={CircleCheck} {...words} />
      </Card>
    );

  const isDue = outcome.kind === 'submitting' || (isOpen(report) && next !== 'ownRecord');
  return (
    <Card>
      <Text variant="title">{words.title}</Text>
      <Text colour="muted">{words.text}</Text>
      {outcome.kind === 'decided' && <VerdictNotes outcome={outcome} />}
      {isDue && (
        <Notice
          tone={handIn.hasPassed ? 'warning' : 'neutral'}
          icon={CalendarClock}
          text={handIn.text}
        />
      )}
    </Card>
  );
}
