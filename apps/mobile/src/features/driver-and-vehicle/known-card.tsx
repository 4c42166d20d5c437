import { coversDay, dayInIstanbul, LICENCE_FIELDS, pick, type PartyField } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/shallow';
import { useDocument } from '../../parts/report/use-report.ts';
import { fieldText } from '../../reports/edits.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';
import { Button, Card, Column, Facts, Inline, Notice, Plate, Text } from '../../ui/index.ts';
import type { Topic } from './topics.ts';

const SHOWN: Record<Topic, PartyField[]> = {
  vehicle: ['make', 'model'],
  policy: ['insurerName', 'policyNo', 'greenCardNo'],
  licence: [...LICENCE_FIELDS],
  phone: ['phone'],
};

interface KnownCardProps {
  topics: Topic[];
  onChange: () => void;
}

/** All that the driver need not be asked. */
export function KnownCard({ topics, onChange }: KnownCardProps): ReactNode {
  const { t } = useTranslation();
  const vehicle = useDocument(
    useShallow(
      (document) =>
        topics.includes('vehicle') && pick(ownSection(document), ['plate', 'foreignPlate']),
    ),
  );
  const values = useDocument(
    useShallow((document) =>
      topics.map((topic) =>
        SHOWN[topic].flatMap((field) => fieldText(document, field) || []).join(' · '),
      ),
    ),
  );
  const isCovered = useDocument((document) =>
    coversDay(ownSection(document), dayInIstanbul(shownReport(document).scene.occurredAt)),
  );

  return (
    <Card>
      <Inline>
        <Column fill>
          {vehicle ? (
            <Plate plate={vehicle.plate} foreign={vehicle.foreignPlate} />
          ) : (
            <Text variant="heading">{t('details.known.title')}</Text>
          )}
        </Column>
        <Button kind="plain" label={t('common.change')} onPress={onChange} />
      </Inline>
      <Facts
        facts={topics.map((topic, index) => ({
          label: t(`details.known.${topic}`),
          value: values[index] ?? '',
        }))}
      />
      {!isCovered && <Notice tone="warning" text={t('details.notCovered')} />}
    </Card>
  );
}
