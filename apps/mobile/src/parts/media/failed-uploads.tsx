import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/index.ts';
import { useReportId } from '../report/use-report.ts';
import { nameOf } from './media-status.tsx';
import { useEntries } from './use-entries.ts';

/** Each file of the report that will not arrive as it is, and why. */
export function FailedUploads(): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();

  return useEntries()
    .filter(({ status }) => status === 'failed')
    .map((entry) => (
      <Notice
        key={entry.item.id}
        tone="danger"
        title={t('media.failedFile', { name: nameOf(t, entry) })}
        text={entry.failure ? t(`failure.${entry.failure}`) : t('media.failedElsewhere')}
        action={{
          label: t('media.retryOrDrop'),
          onPress: () => router.push(`/reports/${reportId}/media/${entry.item.id}`),
        }}
      />
    ));
}
