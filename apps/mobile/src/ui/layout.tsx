import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text.tsx';
import { SPACE } from './theme.ts';

interface GroupProps {
  gap?: keyof typeof SPACE;
  children: ReactNode;
}

/** `fill` takes the rest of the width inside an `Inline`. */
export function Column({ gap = 'sm', fill, children }: GroupProps & { fill?: boolean }): ReactNode {
  return <View style={[{ gap: SPACE[gap] }, fill && { flex: 1 }]}>{children}</View>;
}

export function Inline({ gap = 'sm', wrap, children }: GroupProps & { wrap?: boolean }): ReactNode {
  const flexWrap = wrap ? 'wrap' : 'nowrap';
  return (
    <View style={{ flexDirection: 'row', alignItems: 'center', gap: SPACE[gap], flexWrap }}>
      {children}
    </View>
  );
}

interface SectionProps {
  title: string;
  hint?: string;
  children?: ReactNode;
}

export function Section({ title, hint, children }: SectionProps): ReactNode {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="heading">{title}</Text>
        {hint !== undefined && <Text colour="muted">{hint}</Text>}
      </Column>
      {children}
    </Column>
  );
}
