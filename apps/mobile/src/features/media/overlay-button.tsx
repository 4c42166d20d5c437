import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, MIN_TARGET, SPACE, Text, Touchable, type Glyph } from '../../ui/index.ts';

/** Dark enough for white text over the brightest picture. */
const SCRIM = 'rgba(0, 0, 0, 0.65)';

interface OverlayButtonProps {
  label: string;
  /** Shown in place of the label. */
  icon?: Glyph;
  /** Makes it a switch. */
  checked?: boolean;
  onPress: () => void;
}

/** A button that lies on a picture. */
export function OverlayButton({ label, icon, checked, onPress }: OverlayButtonProps): ReactNode {
  return (
    <Touchable
      role={checked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={styles.button}
    >
      {icon ? (
        <Icon glyph={icon} colour="onBand" />
      ) : (
        <Text variant="label" colour="onBand">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: MIN_TARGET / 2,
    borderWidth: 1,
    borderColor: 'rgba(255, 255, 255, 0.4)',
    backgroundColor: SCRIM,
  },
});
