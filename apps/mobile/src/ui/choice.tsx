import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { ROW_STYLE } from './row.tsx';
import { Text } from './text.tsx';
import { useColours } from './theme.ts';
import { Touchable } from './touchable.tsx';

export interface ChoiceProps {
  role: 'radio' | 'checkbox';
  label: string;
  checked: boolean;
  onPress: () => void;
}

const MARKS = {
  radio: { on: CircleCheck, off: Circle },
  checkbox: { on: SquareCheck, off: Square },
};

/** A row of a `List` that can be ticked. Children are shown in place of the label. */
export function Choice({
  role,
  label,
  checked,
  onPress,
  children,
}: ChoiceProps & { children?: ReactNode }): ReactNode {
  const colours = useColours();
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={checked}
      onPress={onPress}
      style={[ROW_STYLE, checked && { backgroundColor: colours.primaryTint }]}
    >
      <Icon
        glyph={MARKS[role][checked ? 'on' : 'off']}
        colour={checked ? 'primary' : 'outline'}
        size={24}
      />
      <Column gap="xs" fill>
        {children ?? <Text variant={checked ? 'strong' : 'body'}>{label}</Text>}
      </Column>
    </Touchable>
  );
}

/** The ticked options after one was tapped, in the order in which they are offered. */
export function toggled<Option>(
  options: readonly Option[],
  ticked: Option[],
  tapped: Option,
): Option[] {
  return options.filter((option) =>
    option === tapped ? !ticked.includes(option) : ticked.includes(option),
  );
}
