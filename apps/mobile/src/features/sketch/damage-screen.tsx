import { DAMAGE_ZONES, IMPACT_POINTS, type DamageZone, type ImpactPoint } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { StepScreen, useChecked } from '../../parts/report/step-screen.tsx';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { withPartyEdit } from '../../reports/edits.ts';
import { ownSection } from '../../reports/shown-report.ts';
import { Card, Chip, Column, FieldError, Inline, Section, Text, toggled } from '../../ui/index.ts';
import { TappableCar } from './tappable-car.tsx';

export const DamageScreen = withReport(DamageStep, { editing: true });

function DamageStep(): ReactNode {
  return (
    <StepScreen step="damage">
      <DamageFields />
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

  function toggleZone(zone: DamageZone): void {
    const zones = toggled(DAMAGE_ZONES, damageZones, zone);
    // The point of impact follows the zones until the driver puts it somewhere else.
    const follows = impactPoint === null || (impactPoint === zone && !zones.includes(zone));
    edit((document) =>
      withPartyEdit(document, {
        damageZones: zones,
        impactPoint: follows ? (zones[0] ?? null) : impactPoint,
      }),
    );
  }

  function setImpact(point: ImpactPoint): void {
    edit((document) => withPartyEdit(document, { impactPoint: point }));
  }

  return (
    <Section title={t('damageStep.heading')} hint={t('damageStep.hint')}>
      <Card fill="paper">
        <TappableCar role={holderRole} section={section} onZone={toggleZone} onImpact={setImpact} />
      </Card>
      <Column>
        <Text variant="strong">{t('damageStep.zones')}</Text>
        <Inline wrap>
          {DAMAGE_ZONES.map((zone) => (
            <Chip
              key={zone}
              role="checkbox"
              label={t(`carPart.${zone}`)}
              checked={damageZones.includes(zone)}
              onPress={() => toggleZone(zone)}
            />
          ))}
        </Inline>
        <FieldError
          error={checked && damageZones.length === 0 ? t('damageStep.zoneNeeded') : null}
        />
      </Column>
      <Column>
        <Text variant="strong">{t('damageStep.impact')}</Text>
        <Inline wrap>
          {IMPACT_POINTS.map((point) => (
            <View key={point} style={styles.third}>
              <Chip
                role="radio"
                label={t(`carPart.${point}`)}
                checked={point === impactPoint}
                onPress={() => setImpact(point)}
              />
            </View>
          ))}
        </Inline>
      </Column>
    </Section>
  );
}

// Three to a line, the points of impact lie as they do on the car.
const styles = StyleSheet.create({ third: { flexBasis: '30%', flexGrow: 1 } });
