import { insurerRefOf, type ReportView } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Notice, Text } from '../../../ui/index.ts';
import { StateTag } from '../list/state-tag.tsx';

export function StatusCard({ report }: { report: ReportView }): ReactNode {
  const { t } = useTranslation();
  const { outcome } = report;
  const insurerRef = insurerRefOf(report);
  return (
    <Card>
      <StateTag state={report.state} />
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
      {outcome.kind === 'decided' && outcome.verdict.reason !== null && (
        <Notice tone="neutral" title={t('report.reason')} text={outcome.verdict.reason} />
      )}
    </Card>
  );
}
