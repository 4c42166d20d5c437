import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface HeaderButtonProps {
  label: string;
  /** Shown in place of the label. */
  icon?: Glyph;
  onPress: () => void;
}

export function HeaderButton({ label, icon, onPress }: HeaderButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      {icon ? (
        <Icon glyph={icon} colour="onBand" size={26} />
      ) : (
        <Text variant="strong" colour="onBand" maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACE.md },
});
