import { SCENARIO_IDS, scenarioCloseUp, scenarioTitle, type ScenarioId } from '@tutanak/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../i18n/use-language.ts';
import { useTurnPage } from '../../parts/report/navigation.ts';
import { Icon, Picture, RADIUS, SPACE, Text, Touchable, useColours } from '../../ui/index.ts';
import { useChooseScenario } from './use-choose-scenario.ts';

export function ScenarioGrid({ chosen }: { chosen: ScenarioId | undefined }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const colours = useColours();
  const turnPage = useTurnPage();
  const choose = useChooseScenario();
  return (
    <View style={styles.grid}>
      {SCENARIO_IDS.map((id) => (
        <ScenarioTile
          key={id}
          title={scenarioTitle(id, language)}
          selected={id === chosen}
          onPress={() => turnPage(`scenario/${id}`)}
        >
          <ScenarioPicture id={id} />
        </ScenarioTile>
      ))}
      <ScenarioTile
        title={t('scenario.somethingElse')}
        selected={false}
        onPress={() => choose(null)}
      >
        <View style={[styles.blank, { backgroundColor: colours.primaryTint }]}>
          <Icon glyph={PencilLine} size={44} />
        </View>
      </ScenarioTile>
    </View>
  );
}

// The pictures come to hundreds of paths, which must not be redrawn as the other driver types.
const ScenarioPicture = memo(function ScenarioPicture({ id }: { id: ScenarioId }): ReactNode {
  return <Picture drawing={scenarioCloseUp(id)} />;
});

interface ScenarioTileProps {
  title: string;
  selected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function ScenarioTile({ title, selected, onPress, children }: ScenarioTileProps): ReactNode {
  const { card, primary } = useColours();
  const colour = selected ? primary : card;
  return (
    <Touchable
      aria-label={title}
      aria-selected={selected}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colour, borderColor: colour }]}
    >
      {children}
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
  tile: { flexBasis: '45%', flexGrow: 1, borderRadius: RADIUS, borderWidth: 2, overflow: 'hidden' },
  blank: { width: '100%', aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  caption: { flexGrow: 1, justifyContent: 'center', padding: SPACE.sm },
});
