import type { ScenarioChoice } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { sectionFact } from '../../parts/reading/facts.ts';
import { useDocument } from '../../parts/report/use-report.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Facts, Text } from '../../ui/index.ts';
import { withScenario } from './with-scenario.ts';

const PREVIEWED = ['circumstances', 'damageZones'] as const;

/** What the driver's section would say after this choice, their own entries included. */
export function DraftPreview({ choice }: { choice: ScenarioChoice }): ReactNode {
  const { t, i18n } = useTranslation();
  const language = useLanguage();
  const document = useDocument((whole) => whole);
  const section = ownSection(withScenario(document, choice, language));
  return (
    <Card>
      <Text>{section.statement}</Text>
      <Facts facts={PREVIEWED.map((entry) => sectionFact(i18n, section, entry))} />
      <Text variant="caption" colour="muted">
        {t('scenario.editable')}
      </Text>
    </Card>
  );
}
