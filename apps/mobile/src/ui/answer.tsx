import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColours, type Colour } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface AnswerProps {
  icon: Glyph;
  iconColour?: Colour;
  title: string;
  detail?: string;
  onPress: () => void;
}

/** One of a few large answers to a screen's question, of which none is the likely one. */
export function Answer({ icon, iconColour, title, detail, onPress }: AnswerProps): ReactNode {
  const { card, outline } = useColours();
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={detail}
      onPress={onPress}
      style={[styles.answer, { backgroundColor: card, borderColor: outline }]}
    >
      <Icon glyph={icon} colour={iconColour} size={30} />
      <Column gap="xs" fill>
        <Text variant="heading" role="none">
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" colour="muted">
            {detail}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.lg,
    minHeight: 88,
    padding: SPACE.lg,
    borderRadius: RADIUS,
    borderWidth: 1.5,
  },
});
