import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isInReport } from '../../reports/entries.ts';
import { Card, Section } from '../../ui/index.ts';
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
