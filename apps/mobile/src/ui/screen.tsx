import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, useColours } from './theme.ts';

interface ScreenProps {
  title: string;
  headerAction?: ReactNode;
  /** A `Band`, which runs from edge to edge above the content. */
  band?: ReactNode;
  /** The main button, which stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, headerAction, band, footer, children }: ScreenProps): ReactNode {
  const colours = useColours();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const [footerHeight, setFooterHeight] = useState(0);
  const clearOfHomeBar = { paddingBottom: bottom + SPACE.md };

  return (
    <View style={styles.screen}>
      <Stack.Screen
        options={{ title, headerRight: headerAction ? () => headerAction : undefined }}
      />
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACE.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
      >
        {band}
        <View style={[styles.content, !footer && clearOfHomeBar]}>{children}</View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          {/* With large text, a whole footer and the keyboard would hide the form between them. */}
          <ScrollView
            bounces={false}
            keyboardShouldPersistTaps="handled"
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
            style={{ maxHeight: height / 3 + bottom, backgroundColor: colours.card }}
            contentContainerStyle={[styles.footer, clearOfHomeBar, { borderColor: colours.line }]}
          >
            {footer}
          </ScrollView>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { padding: SPACE.lg, gap: SPACE.lg },
  footer: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md, gap: SPACE.sm, borderTopWidth: 1 },
});
