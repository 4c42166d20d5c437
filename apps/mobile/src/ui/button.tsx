import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, TONES, useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

const KINDS = {
  primary: { ink: 'onPrimary', fill: 'primary' },
  secondary: TONES.info,
  plain: { ink: 'primary', fill: null },
  danger: { ink: 'onDanger', fill: 'danger' },
  plainDanger: { ink: 'danger', fill: null },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: keyof typeof KINDS;
  icon?: Glyph;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, when the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  busy = false,
  disabled = false,
  spokenLabel,
}: ButtonProps): ReactNode {
  const colours = useColours();
  const { ink, fill } = disabled ? TONES.neutral : KINDS[kind];
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, fill && [styles.filled, { backgroundColor: colours[fill] }]]}
    >
      {busy && <ActivityIndicator color={colours[ink]} />}
      {!busy && icon && <Icon glyph={icon} colour={ink} size={20} />}
      <Text variant="strong" colour={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  filled: {
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS,
  },
});
