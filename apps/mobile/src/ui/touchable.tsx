import type { ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from './theme.ts';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** What every control is made of: large enough for a thumb, and visibly pressed. */
export function Touchable({ style, onPress, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
        style,
        pressed && { opacity: 0.65 },
      ]}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      {...rest}
    />
  );
}
