import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColours, type Colour } from './theme.ts';

/** Import each from `lucide-react-native/icons/…`: the package's index would bundle them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  colour?: Colour;
  size?: number;
}

export function Icon({ glyph: Drawn, colour = 'primary', size = 22 }: IconProps): ReactNode {
  const colours = useColours();
  return (
    <View aria-hidden>
      <Drawn color={colours[colour]} size={size} />
    </View>
  );
}
