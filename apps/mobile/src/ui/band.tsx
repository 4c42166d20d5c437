import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE, useColours } from './theme.ts';

/** Carries the header's colour on into the top of a screen. */
export function Band({ children }: { children: ReactNode }): ReactNode {
  const backgroundColor = useColours().band;
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.band, { backgroundColor }]}>
      <View style={[styles.above, { backgroundColor, height, top: -height }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  band: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xl,
    gap: SPACE.md,
  },
  // iOS lets a screen be pulled down past its top, which would tear the band from the header.
  above: { position: 'absolute', left: 0, right: 0 },
});
