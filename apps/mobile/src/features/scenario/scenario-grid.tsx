import { SCENARIO_GROUPS, scenarioTile, scenarioTitle, type ScenarioId } from '@tutanak/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language.ts';
import { useTurnPage } from '../../parts/report/navigation.ts';
import {
  Button,
  Column,
  Picture,
  RADIUS,
  SPACE,
  Text,
  Touchable,
  useColours,
} from '../../ui/index.ts';
import { useChooseScenario } from './use-choose-scenario.ts';
import { useChosenRoad } from './use-chosen-road.ts';

export function ScenarioGrid({ chosen }: { chosen: ScenarioId | undefined }): ReactNode {
  const { t } = useTranslation();
  const turnPage = useTurnPage();
  const choose = useChooseScenario();
  const road = useChosenRoad();

  return (
    <Column gap="xl">
      {SCENARIO_GROUPS.map(({ name, ids }) => (
        <Column key={name}>
          <Text variant="strong" role="heading">
            {t(`scenario.group.${name}`)}
          </Text>
          <View style={styles.grid}>
            {ids.map((id) => (
              <ScenarioTile
                key={id}
                id={id}
                selected={id === chosen}
                onPress={() => turnPage(`scenario/${id}`)}
              />
            ))}
          </View>
        </Column>
      ))}
      <Button
        kind="secondary"
        icon={PencilLine}
        label={t('scenario.somethingElse')}
        onPress={() => choose(null, road)}
      />
    </Column>
  );
}

// The pictures come to hundreds of paths, which must not be redrawn as the other driver types.
const ScenarioPicture = memo(function ScenarioPicture({ id }: { id: ScenarioId }): ReactNode {
  return <Picture drawing={scenarioTile(id)} />;
});

interface ScenarioTileProps {
  id: ScenarioId;
  selected: boolean;
  onPress: () => void;
}

function ScenarioTile({ id, selected, onPress }: ScenarioTileProps): ReactNode {
  const title = scenarioTitle(id, useLanguage());
  const { card, primary } = useColours();
  // With large text, one to a line.
  const flexBasis = useWindowDimensions().fontScale > 1.5 ? '100%' : '45%';
  const colour = selected ? primary : card;
  return (
    <Touchable
      aria-label={title}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tile, { flexBasis, backgroundColor: colour, borderColor: colour }]}
    >
      <ScenarioPicture id={id} />
      <View style={styles.caption}>
        <Text variant="label" colour={selected ? 'onPrimary' : 'text'} centred>
          {title}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.md },
  tile: { flexGrow: 1, borderRadius: RADIUS, borderWidth: 2, overflow: 'hidden' },
  caption: { flexGrow: 1, justifyContent: 'center', padding: SPACE.sm },
});
