import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionalFields } from '../../parts/fields/optional-fields.tsx';
import { StepScreen } from '../../parts/report/step-screen.tsx';
import { useEditor } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { ownSection } from '../../reports/shown-report.ts';
import { Section } from '../../ui/index.ts';
import { Checklist, FoldedChecklists, NothingTicked } from './checklist.tsx';
import { Statement } from './statement.tsx';
import { Witnesses } from './witnesses.tsx';

export const CircumstancesScreen = withReport(CircumstancesStep, { step: 'circumstances' });

function CircumstancesStep(): ReactNode {
  const { t } = useTranslation();
  const { current } = useEditor();
  // Fixed when the screen opens, so that no row jumps from under the finger that ticks it.
  const [leading] = useState(() => ownSection(current()).circumstances);
  return (
    <StepScreen step="circumstances">
      <Section title={t('circumstances.heading')} hint={t('circumstances.hint')}>
        <NothingTicked />
        {leading.length > 0 ? <Checklist facts={leading} /> : <FoldedChecklists except={leading} />}
      </Section>
      <Statement />
      {leading.length > 0 && (
        <Section title={t('circumstances.more')}>
          <FoldedChecklists except={leading} />
        </Section>
      )}
      <Witnesses />
      <OptionalFields title={t('circumstances.speed')} fields={['speedKmh', 'brakeMarkMetres']} />
    </StepScreen>
  );
}
