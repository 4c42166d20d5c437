import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

export interface Fact {
  label: string;
  value: string;
}

/** Labelled values, each on one line where it fits. An empty value is left out. */
export function Facts({ facts }: { facts: Fact[] }): ReactNode {
  const { fontScale } = useWindowDimensions();
  // A long label wraps beside its value. A value that leaves it less than this goes below.
  const labelRoom = { flexGrow: 1, flexBasis: 96 * fontScale };
  return (
    <View style={styles.facts}>
      {facts
        .filter(({ value }) => value !== '')
        .map(({ label, value }, index) => (
          <View key={index} accessible style={styles.fact}>
            <Text variant="caption" colour="muted" style={labelRoom}>
              {label}
            </Text>
            <Text variant="strong" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: SPACE.sm },
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    alignItems: 'baseline',
    columnGap: SPACE.lg,
  },
  value: { maxWidth: '100%' },
});
