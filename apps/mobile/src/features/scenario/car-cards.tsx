import {
  otherRole,
  SCENARIO_CARS,
  scenarioCarName,
  UNCLAIMED_CARS,
  type ScenarioCar,
  type ScenarioId,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language.ts';
import { useReport } from '../../parts/report/use-report.ts';
import { Inline, RADIUS, RoleBadge, SPACE, Text, Touchable, useColours } from '../../ui/index.ts';

interface CarCardsProps {
  id: ScenarioId;
  own: ScenarioCar | null;
  /** Without it the cards only say which car is whose. */
  onChoose?: (car: ScenarioCar) => void;
}

export function CarCards({ id, own, onChoose }: CarCardsProps): ReactNode {
  const language = useLanguage();
  const { card, outline, primary, primaryTint } = useColours();
  return (
    <View style={styles.pair}>
      {SCENARIO_CARS.map((car) => {
        const isOwn = car === own;
        const ground = { backgroundColor: isOwn ? primaryTint : card };
        const content = (
          <>
            <Whose car={car} own={own} />
            <Text variant="caption">{scenarioCarName({ id, car }, language)}</Text>
          </>
        );
        return onChoose ? (
          <Touchable
            key={car}
            role="radio"
            aria-checked={isOwn}
            onPress={() => onChoose(car)}
            style={[
              styles.card,
              ground,
              { borderWidth: 1, borderColor: isOwn ? primary : outline },
            ]}
          >
            {content}
          </Touchable>
        ) : (
          <View key={car} accessible style={[styles.card, ground]}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

function Whose({ car, own }: { car: ScenarioCar; own: ScenarioCar | null }): ReactNode {
  const { t } = useTranslation();
  const { holderRole } = useReport();
  if (!own) {
    return (
      <Text variant="strong" style={styles.asTallAsBadge}>
        {t('scenario.numbered', { number: UNCLAIMED_CARS[car].letter })}
      </Text>
    );
  }
  return (
    <Inline>
      <RoleBadge role={car === own ? holderRole : otherRole(holderRole)} />
      <Text variant="strong">{t(car === own ? 'scenario.you' : 'scenario.other')}</Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', gap: SPACE.sm },
  card: {
    flex: 1,
    gap: SPACE.xs,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
  },
  asTallAsBadge: { paddingVertical: 3 },
});
