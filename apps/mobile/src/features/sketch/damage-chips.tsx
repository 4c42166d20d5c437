import { DAMAGE_ZONES, hasPart, IMPACT_POINTS, type ImpactPoint } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Fold, Inline, Text } from '../../ui/index.ts';
import type { DamageProps } from './tappable-car.tsx';

/** A plain button for everything that can be tapped on the drawing. */
export function DamageChips({ section, onZone, onImpact }: DamageProps): ReactNode {
  const { t } = useTranslation();
  const { damageZones, impactPoint, vehicleKind } = section;
  const nameOf = (part: ImpactPoint): string => t(`carPart.${part}`);
  const summary =
    impactPoint && damageZones.length > 0
      ? t('damageStep.marked', {
          zones: damageZones.map(nameOf).join(', '),
          point: nameOf(impactPoint),
        })
      : t('damageStep.noneMarked');
  return (
    <Fold title={t('damageStep.byName')} summary={summary}>
      <Text variant="strong">{t('damageStep.zones')}</Text>
      <Inline wrap>
        {DAMAGE_ZONES.filter((zone) => hasPart(vehicleKind, zone)).map((zone) => (
          <Chip
            key={zone}
            role="checkbox"
            label={nameOf(zone)}
            checked={damageZones.includes(zone)}
            onPress={() => onZone(zone)}
          />
        ))}
      </Inline>
      <Text variant="strong">{t('damageStep.impact')}</Text>
      <Inline wrap>
        {IMPACT_POINTS.map((point) => (
          <View key={point} style={styles.third}>
            {hasPart(vehicleKind, point) && (
              <Chip
                role="radio"
                label={nameOf(point)}
                checked={point === impactPoint}
                onPress={() => onImpact(point)}
              />
            )}
          </View>
        ))}
      </Inline>
    </Fold>
  );
}

// Three to a line, the points of impact lie as they do on the vehicle.
const styles = StyleSheet.create({ third: { flexBasis: '30%', flexGrow: 1 } });
