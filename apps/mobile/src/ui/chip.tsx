import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ChoiceProps } from './choice.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

/** A short choice, for several to a line. */
export function Chip({ role, label, checked, onPress }: ChoiceProps): ReactNode {
  const { primary, card, outline } = useColours();
  const paint = checked
    ? { backgroundColor: primary, borderColor: primary }
    : { backgroundColor: card, borderColor: outline };
  return (
    <Touchable role={role} aria-checked={checked} onPress={onPress} style={[styles.chip, paint]}>
      <Text variant="label" colour={checked ? 'onPrimary' : 'text'} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
});
