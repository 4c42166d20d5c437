import { SKETCH_SIZE, type CarPlacement } from '@tutanak/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, RADIUS, Touchable, useColours } from '../../ui/index.ts';

const STRIDE = 8;
const TURN = 15;

const MOVES = [
  { name: 'turnLeft', icon: RotateCcw, part: 'heading', by: -TURN },
  { name: 'left', icon: ArrowLeft, part: 'x', by: -STRIDE },
  { name: 'up', icon: ArrowUp, part: 'y', by: -STRIDE },
  { name: 'down', icon: ArrowDown, part: 'y', by: STRIDE },
  { name: 'right', icon: ArrowRight, part: 'x', by: STRIDE },
  { name: 'turnRight', icon: RotateCw, part: 'heading', by: TURN },
] as const;

interface MoveButtonsProps {
  placement: CarPlacement;
  onPlace: (placement: CarPlacement) => void;
}

export function MoveButtons({ placement, onPlace }: MoveButtonsProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const position = t('sketch.position', {
    across: Math.round((100 * placement.x) / SKETCH_SIZE),
    down: Math.round((100 * placement.y) / SKETCH_SIZE),
    heading: placement.heading,
  });
  return (
    <View style={[styles.bar, { backgroundColor: colours.card }]}>
      {MOVES.map(({ name, icon, part, by }) => (
        <Touchable
          repeatable
          key={name}
          aria-label={t(`sketch.move.${name}`)}
          aria-valuetext={position}
          onPress={() => onPlace({ ...placement, [part]: placement[part] + by })}
          style={styles.button}
        >
          <Icon glyph={icon} />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: RADIUS },
  button: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
