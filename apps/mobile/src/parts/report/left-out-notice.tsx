import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { filesNeedingChoice } from '../../reports/entries.ts';
import { Notice } from '../../ui/index.ts';
import { useDocument, useReportId } from './use-report.ts';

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
