import {
  dayInIstanbul,
  deadlineAfter,
  formatDay,
  insurerRefOf,
  isOpen,
  otherRole,
  partyOf,
} from '@tutanak/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StateTag } from '../../parts/report-card/state-tag.tsx';
import type { ShownReport } from '../../reports/shown-report.ts';
import { Card, Column, Notice, Text, useNow } from '../../ui/index.ts';
import { whatNext } from './what-next.ts';

export function StatusCard({ report }: { report: ShownReport }): ReactNode {
  const { t } = useTranslation();
  const now = useNow();
  const next = whatNext(report, now);
  const name = partyOf(report, otherRole(report.myRole))?.fullName;
  const insurerRef = insurerRefOf(report);
  return (
    <Card>
      <StateTag state={report.state} />
      <Column gap="xs">
        <Text variant="heading">{t(`next.${next}.title`, { name })}</Text>
        <Text colour="muted">{t(`next.${next}.text`)}</Text>
      </Column>
      {insurerRef !== null && (
        <Column gap="xs">
          <Text variant="caption" colour="muted">
            {t('report.insurerRef')}
          </Text>
          <Text variant="heading" selectable>
            {insurerRef}
          </Text>
        </Column>
      )}
      {(isOpen(report) || next === 'overdue') && <HandInPeriod report={report} now={now} />}
    </Card>
  );
}

function HandInPeriod({ report, now }: { report: ShownReport; now: Date }): ReactNode {
  const { t } = useTranslation();
  const lastDay = deadlineAfter(report.scene.occurredAt);
  const passed = lastDay < dayInIstanbul(now);
  return (
    <Notice
      tone={passed ? 'warning' : 'neutral'}
      icon={CalendarClock}
      text={t(passed ? 'handIn.passed' : 'handIn.by', { day: formatDay(lastDay) })}
    />
  );
}
