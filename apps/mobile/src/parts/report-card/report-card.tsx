import { formatInstant } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedReport } from '../../reports/report-list.ts';
import { Card, Column, Inline, Tag, Text, Touchable } from '../../ui/index.ts';
import { StateTag } from './state-tag.tsx';
import { Vehicles } from './vehicles.tsx';

export function ReportCard({ report }: { report: ListedReport }): ReactNode {
  const { t } = useTranslation();
  return (
    <Touchable onPress={() => router.push(`/reports/${report.id}`)}>
      <Card>
        <Inline wrap>
          {report.isOwnRecord ? (
            <Tag tone="neutral" label={t('step.own-record')} />
          ) : (
            <StateTag state={report.state} />
          )}
          {report.waiting && (
            <Tag
              tone="neutral"
              label={t(report.version === null ? 'sync.onlyOnPhone' : 'sync.partlyOnPhone')}
            />
          )}
        </Inline>
        <ReportFacts report={report} />
      </Card>
    </Touchable>
  );
}

export function ReportFacts({ report }: { report: ListedReport }): ReactNode {
  return (
    <>
      <Column gap="xs">
        <Text variant="strong">{formatInstant(report.occurredAt)}</Text>
        {report.place !== '' && (
          <Text variant="caption" colour="muted" numberOfLines={2}>
            {report.place}
          </Text>
        )}
      </Column>
      <Vehicles vehicles={report.vehicles} />
    </>
  );
}
