import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon.tsx';
import { useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface IconButtonProps {
  icon: Glyph;
  /** For a screen reader. */
  label: string;
  busy?: boolean;
  onPress: () => void;
}

export function IconButton({ icon, label, busy = false, onPress }: IconButtonProps): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={busy}
      onPress={onPress}
      style={{ alignItems: 'center', justifyContent: 'center' }}
    >
      {busy ? <ActivityIndicator color={colours.primary} /> : <Icon glyph={icon} />}
    </Touchable>
  );
}
