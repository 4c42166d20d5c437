import { redraft, type Telling } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sectionFact } from '../../parts/reading/facts.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Facts, Text } from '../../ui/index.ts';

const PREVIEWED = ['circumstances', 'damageZones'] as const;

/** What the driver's section would say after this telling, their own entries included. */
export function DraftPreview({ telling }: { telling: Telling }): ReactNode {
  const { t, i18n } = useTranslation();
  const stored = useDocument(ownSection);
  const section = { ...stored, ...redraft(stored, telling) };
  return (
    <Card>
      <Text>{sectionFact(i18n, section, 'statement').value}</Text>
      <Facts facts={PREVIEWED.map((entry) => sectionFact(i18n, section, entry))} />
      <Text variant="caption" colour="muted">
        {t('scenario.editable')}
      </Text>
    </Card>
  );
}
