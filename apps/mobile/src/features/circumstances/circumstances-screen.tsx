import { CIRCUMSTANCES } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalFields } from '../../parts/fields/optional-fields.tsx';
import { SectionField } from '../../parts/fields/section-field.tsx';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Choice, FieldError, List, Section, toggled } from '../../ui/index.ts';
import { Witnesses } from './witnesses.tsx';

export const CircumstancesScreen = withReport(CircumstancesStep, { editing: true });

function CircumstancesStep(): ReactNode {
  const { t } = useTranslation();
  return (
    <StepScreen step="circumstances">
      <Section title={t('circumstances.heading')} hint={t('circumstances.hint')}>
        <Checklist />
      </Section>
      <Section title={t('circumstances.statement')} hint={t('circumstances.statementHint')}>
        <Card>
          <SectionField field="statement" />
        </Card>
      </Section>
      <Witnesses />
      <OptionalFields title={t('circumstances.speed')} fields={['speedKmh', 'brakeMarkMetres']} />
    </StepScreen>
  );
}

function Checklist(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const checked = useChecked();
  const ticked = useDocument((document) => ownSection(document).circumstances);
  return (
    <>
      <FieldError error={checked && ticked.length === 0 ? t('circumstances.needed') : null} />
      <List>
        {CIRCUMSTANCES.map((circumstance) => (
          <Choice
            key={circumstance}
            role="checkbox"
            label={t(`circumstance.${circumstance}`)}
            checked={ticked.includes(circumstance)}
            onPress={() =>
              edit((document) =>
                withPartyEdit(document, {
                  circumstances: toggled(CIRCUMSTANCES, ticked, circumstance),
                }),
              )
            }
          />
        ))}
      </List>
    </>
  );
}
