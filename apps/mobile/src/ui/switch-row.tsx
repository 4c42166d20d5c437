import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';
import type { Glyph } from './icon.tsx';
import { Row } from './row.tsx';
import { useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

interface SwitchRowProps {
  icon: Glyph;
  title: string;
  detail: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A row of a `List` that is one switch, for a thumb and for a screen reader. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      role="switch"
      aria-label={row.title}
      accessibilityHint={row.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row
        {...row}
        trailing={
          <View aria-hidden style={{ pointerEvents: 'none' }}>
            <Switch
              value={value}
              thumbColor={value ? colours.onPrimary : colours.paper}
              trackColor={{ true: colours.primary, false: colours.outline }}
              ios_backgroundColor={colours.outline}
            />
          </View>
        }
      />
    </Touchable>
  );
}
