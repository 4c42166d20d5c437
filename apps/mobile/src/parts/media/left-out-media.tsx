import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filesNeedingChoice, isInReport } from '../../reports/entries.ts';
import { Card, Notice, Section } from '../../ui/index.ts';
import { useDocument, useReportId } from '../report/use-report.ts';
import { MediaGrid } from './media-grid.tsx';
import { useEntries } from './use-entries.ts';

/** This driver's files that were dropped, found the report full, or came after it had closed. */
export function LeftOutMedia(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries().filter((entry) => !isInReport(entry));
  if (entries.length === 0) return null;
  return (
    <Card>
      <Section title={t('media.leftOut')} hint={t('media.leftOutHint')}>
        <MediaGrid entries={entries} />
      </Section>
    </Card>
  );
}

/** Says that files are out of the report, until their owner has swapped them in or let them go. */
export function LeftOutNotice(): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  const count = useDocument((document) => filesNeedingChoice(document).length);
  const firstId = useDocument((document) => filesNeedingChoice(document)[0]?.item.id);
  if (count === 0) return null;

  return (
    <Notice
      tone="warning"
      text={t('media.notInReport', { number: count })}
      action={{
        label: t('media.choose'),
        onPress: () => router.push(`/reports/${reportId}/media/${firstId}`),
      }}
    />
  );
}
