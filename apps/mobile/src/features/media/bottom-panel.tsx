import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, useColours } from '../../ui/index.ts';

/** The controls under a picture that fills the screen. With large text it scrolls. */
export function BottomPanel({ children }: { children: ReactNode }): ReactNode {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  return (
    <ScrollView
      bounces={false}
      style={[styles.panel, { backgroundColor: colours.card }]}
      contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACE.md }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, flexShrink: 0, maxHeight: '55%' },
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.sm },
});
