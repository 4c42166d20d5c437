import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Text } from './text.tsx';
import { SPACE, TONES, useColours, type Tone } from './theme.ts';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  text?: string;
  tone?: Tone;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  text,
  tone = 'info',
  children,
}: EmptyStateProps): ReactNode {
  const colours = useColours();
  const { ink, fill } = TONES[tone];
  return (
    <View style={styles.state}>
      <View style={[styles.disc, { backgroundColor: colours[fill] }]}>
        <Icon glyph={icon} colour={ink} size={32} />
      </View>
      <Text variant="heading" centred>
        {title}
      </Text>
      {text !== undefined && (
        <Text colour="muted" centred>
          {text}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.xl,
    paddingHorizontal: SPACE.lg,
  },
  disc: { width: 68, height: 68, borderRadius: 34, alignItems: 'center', justifyContent: 'center' },
});
