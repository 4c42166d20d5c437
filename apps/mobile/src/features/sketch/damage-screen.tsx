import {
  asVehicleKind,
  DAMAGE_ZONES,
  ownMarks,
  VEHICLE_KINDS,
  type DamageZone,
  type ImpactPoint,
  type PartySection,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Chip, Column, FieldError, Inline, Section, Text, toggled } from '../../ui/index.ts';
import { DamageChips } from './damage-chips.tsx';
import { TappableCar } from './tappable-car.tsx';

export const DamageScreen = withReport(DamageStep, { step: 'damage' });

function DamageStep(): ReactNode {
  return (
    <StepScreen step="damage">
      <DamageFields />
      <KindChoice />
    </StepScreen>
  );
}

function DamageFields(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const checked = useChecked();
  const { holderRole } = useReport();
  const section = useDocument(ownSection);
  const { damageZones, impactPoint } = section;

  function mark(change: Pick<PartySection, 'damageZones' | 'impactPoint'>): void {
    edit((document) => withPartyEdit(document, ownMarks(section, change)));
  }

  function toggleZone(zone: DamageZone): void {
    const zones = toggled(DAMAGE_ZONES, damageZones, zone);
    // The point of impact follows the zones until the driver puts it somewhere else.
    const follows = impactPoint === null || (impactPoint === zone && !zones.includes(zone));
    mark({ damageZones: zones, impactPoint: follows ? (zones[0] ?? null) : impactPoint });
  }

  function setImpact(point: ImpactPoint): void {
    mark({ damageZones, impactPoint: point });
  }

  return (
    <Section title={t('damageStep.heading')} hint={t('damageStep.hint')}>
      <FieldError error={checked && damageZones.length === 0 ? t('damageStep.zoneNeeded') : null} />
      <Card fill="paper">
        <TappableCar role={holderRole} section={section} onZone={toggleZone} onImpact={setImpact} />
      </Card>
      <DamageChips section={section} onZone={toggleZone} onImpact={setImpact} />
    </Section>
  );
}

function KindChoice(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const section = useDocument(ownSection);
  return (
    <Column>
      <Text variant="strong">{t('details.vehicleKind')}</Text>
      <Inline wrap>
        {VEHICLE_KINDS.map((kind) => (
          <Chip
            key={kind}
            role="radio"
            label={t(`vehicleKind.${kind}`)}
            checked={kind === section.vehicleKind}
            onPress={() =>
              edit((document) => withPartyEdit(document, asVehicleKind(section, kind)))
            }
          />
        ))}
      </Inline>
    </Column>
  );
}
