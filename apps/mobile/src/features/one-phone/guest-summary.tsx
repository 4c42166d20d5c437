import { describePlace } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sceneFact, sectionFact } from '../../parts/reading/facts.ts';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { useKeepAwake } from '../../parts/use-display.ts';
import { ownerOf } from '../../reports/shown-report.ts';
import { Card, Facts, Inline, Plate, RoleBadge, Section, Text } from '../../ui/index.ts';

const OWNERS_FIELDS = ['phone', 'insurerName', 'policyNo', 'greenCardNo'] as const;

/** All that driver B needs fits in one photo: it may be the only thing that they leave with. */
export function GuestSummary(): ReactNode {
  const { t, i18n } = useTranslation();
  const { scene } = useReport();
  const { fullName, section } = useDocument(ownerOf);
  useKeepAwake();

  return (
    <Section title={t('lent.signed.title')} hint={t('lent.signed.text')}>
      <Card>
        <Inline gap="md">
          <RoleBadge role="A" />
          <Text variant="title">{fullName}</Text>
        </Inline>
        <Plate plate={section.plate} foreign={section.foreignPlate} />
        <Facts
          facts={[
            ...OWNERS_FIELDS.map((field) => sectionFact(i18n, section, field)),
            sceneFact(i18n, scene, 'occurredAt'),
            { label: t('scene.address'), value: describePlace(scene) },
          ]}
        />
        <Text variant="caption" colour="muted">
          {t('summary.findIt')}
        </Text>
      </Card>
    </Section>
  );
}
