import {
  ROAD_LAYOUTS,
  settledPlacement,
  sketchDrawing,
  startingPlacement,
  type CarPlacement,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit, withSceneEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Chip, Column, FieldError, Inline, Section, Text } from '../../ui/index.ts';
import { MoveButtons } from './move-buttons.tsx';
import { SketchBoard } from './sketch-board.tsx';

export const SketchScreen = withReport(SketchStep, { editing: true });

function SketchStep(): ReactNode {
  return (
    <StepScreen step="sketch">
      <OwnCar />
      <RoadChoice />
    </StepScreen>
  );
}

function OwnCar(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const checked = useChecked();
  const { scene, parties, holderRole } = useReport();
  const section = useDocument(ownSection);
  const placed = section.car?.layout === scene.layout ? section.car : null;
  const placement = placed ?? startingPlacement(holderRole, scene.layout);

  function place(moved: CarPlacement): void {
    edit((document) => withPartyEdit(document, { car: settledPlacement(moved) }));
  }

  return (
    <Section title={t('sketch.heading', { role: holderRole })} hint={t('sketch.hint')}>
      <SketchBoard
        backdrop={sketchDrawing({
          scene,
          parties: parties.filter(({ role }) => role !== holderRole),
        })}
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

function RoadChoice(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { scene, holderRole } = useReport();
  if (holderRole === 'B') {
    return (
      <Text variant="caption" colour="muted">
        {t('sketch.roadByA', { layout: t(`layout.${scene.layout}`) })}
      </Text>
    );
  }
  return (
    <Column>
      <Text variant="strong">{t('sketch.road')}</Text>
      <Inline wrap>
        {ROAD_LAYOUTS.map((layout) => (
          <Chip
            key={layout}
            role="radio"
            label={t(`layout.${layout}`)}
            checked={layout === scene.layout}
            onPress={() => edit((document) => withSceneEdit(document, { layout }))}
          />
        ))}
      </Inline>
    </Column>
  );
}
