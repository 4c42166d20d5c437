import {
  settledPlacement,
  sketchAround,
  sketchSoFar,
  startingPlacement,
  type CarPlacement,
} from '@tutanak/domain';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { FieldError, Section, Text } from '../../ui/index.ts';
import { MoveButtons } from './move-buttons.tsx';
import { RoadChoice } from './road-choice.tsx';
import { SketchBoard } from './sketch-board.tsx';

export const SketchScreen = withReport(SketchStep, { step: 'sketch' });

function SketchStep(): ReactNode {
  return (
    <StepScreen step="sketch">
      {/* On iOS a drag anywhere on the screen would otherwise count as a swipe back. */}
      <Stack.Screen options={{ fullScreenGestureEnabled: false }} />
      <OwnCar />
      <RoadChoice />
    </StepScreen>
  );
}

function OwnCar(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const checked = useChecked();
  const report = useReport();
  const { holderRole } = report;
  const sketch = holderRole === 'B' ? sketchSoFar(report) : report;
  const { layout } = sketch.scene;
  const section = useDocument(ownSection);
  const placed = section.car?.layout === layout ? section.car : null;
  const placement = placed ?? startingPlacement(holderRole, layout);

  function place(moved: CarPlacement): void {
    edit((document) => withPartyEdit(document, { car: settledPlacement(moved) }));
  }

  return (
    <Section title={t('sketch.heading', { role: holderRole })} hint={t('sketch.hint')}>
      <SketchBoard
        {...sketchAround(sketch, holderRole)}
        driver={{ role: holderRole, section }}
        placement={placement}
        faint={!placed}
        onPlace={place}
      />
      <MoveButtons placement={placement} onPlace={place} />
      {!placed && !checked && (
        <Text variant="label" colour="warning">
          {t('sketch.notPlaced')}
        </Text>
      )}
      <FieldError error={!placed && checked ? t('sketch.placeAgain') : null} />
    </Section>
  );
}
