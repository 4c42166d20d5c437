import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Column,
  Icon,
  RADIUS,
  SPACE,
  Text,
  Touchable,
  useColours,
  type Glyph,
} from '../../ui/index.ts';

interface TileProps {
  icon: Glyph;
  title: string;
  hint: string;
  onPress: () => void;
  /** The main tile runs across the screen. The others share a line while their text fits. */
  main?: boolean;
}

export function Tile({ icon, title, hint, onPress, main = false }: TileProps): ReactNode {
  const colours = useColours();
  const { fontScale } = useWindowDimensions();
  const shape = main ? styles.main : { flexGrow: 1, flexBasis: 130 * fontScale };
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      onPress={onPress}
      style={[styles.tile, shape, { backgroundColor: colours.card }]}
    >
      <View
        style={[styles.mark, { backgroundColor: main ? colours.primary : colours.primaryTint }]}
      >
        <Icon glyph={icon} colour={main ? 'onPrimary' : 'primary'} size={26} />
      </View>
      <Column gap="xs" fill={main}>
        <Text variant={main ? 'heading' : 'strong'}>{title}</Text>
        {main && (
          <Text variant="caption" colour="muted">
            {hint}
          </Text>
        )}
      </Column>
      {main && <Icon glyph={ChevronRight} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { padding: SPACE.lg, gap: SPACE.md, borderRadius: RADIUS },
  main: { flexDirection: 'row', alignItems: 'center' },
  mark: {
    width: 48,
    height: 48,
    borderRadius: RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
