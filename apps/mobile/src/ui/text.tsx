import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { TYPE, useColours, type Colour } from './theme.ts';

interface TextProps extends NativeTextProps {
  variant?: keyof typeof TYPE;
  colour?: Colour;
  centred?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  style,
  ...rest
}: TextProps): ReactNode {
  const colours = useColours();
  return (
    <NativeText
      role={variant === 'title' || variant === 'heading' ? 'heading' : undefined}
      style={[
        TYPE[variant],
        { color: colours[colour], flexShrink: 1 },
        centred && { textAlign: 'center' },
        style,
      ]}
      {...rest}
    />
  );
}
