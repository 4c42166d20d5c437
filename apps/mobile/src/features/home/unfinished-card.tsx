import { awaitsSending, dayInIstanbul, deadlineAfter, formatDay } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { openStep } from '../../parts/report/navigation.ts';
import { useToday } from '../../parts/use-now.ts';
import type { ListedReport } from '../../reports/report-list.ts';
import { isClosed, shownReport } from '../../reports/shown-report.ts';
import { stepToResume } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, Column, Text } from '../../ui/index.ts';

export function UnfinishedCard({
  report: { id, occurredAt, state },
}: {
  report: ListedReport;
}): ReactNode {
  const { t } = useTranslation();
  const { reports } = useSession();
  const lastDay = deadlineAfter(occurredAt);
  const hasPassed = lastDay < useToday();

  function resume(): void {
    router.push(`/reports/${id}`);
    const document = reports.get(id);
    if (document && !isClosed(document) && !awaitsSending(shownReport(document)))
      openStep(id, stepToResume(document));
  }

  return (
    <Card fill="warningTint">
      <Column gap="xs">
        <Text variant="heading">
          {t(state === 'submitting' ? 'next.signal.title' : 'home.unfinished')}
        </Text>
        <Text variant="caption">
          {t(hasPassed ? 'home.wasDue' : 'home.due', {
            accident: formatDay(dayInIstanbul(occurredAt)),
            day: formatDay(lastDay),
          })}
        </Text>
      </Column>
      <Button label={t('common.continue')} onPress={resume} />
    </Card>
  );
}
