import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text.tsx';
import { SPACE, TONES, useColours, type Tone } from './theme.ts';

export function Tag({ label, tone }: { label: string; tone: Tone }): ReactNode {
  const colours = useColours();
  const { ink, fill } = TONES[tone];
  return (
    <View style={[styles.tag, { backgroundColor: colours[fill] }]}>
      <Text variant="label" colour={ink}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: 6,
  },
});
