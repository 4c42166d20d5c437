import type { ReactNode } from 'react';
import {
  Keyboard,
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { MIN_TARGET } from './theme.ts';

const DOUBLE_TAP_MS = 350;

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
  /** For a control that is meant to be tapped several times quickly. */
  repeatable?: boolean;
}

// Shared by all controls, because the second tap lands on whatever the first one brought there.
let lastTap = { at: -Infinity, x: 0, y: 0 };

function isSecondTap({ nativeEvent, timeStamp }: GestureResponderEvent): boolean {
  const tap = { at: timeStamp, x: nativeEvent.pageX, y: nativeEvent.pageY };
  const isNear = Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) < MIN_TARGET / 2;
  if (isNear && tap.at - lastTap.at < DOUBLE_TAP_MS) return true;
  lastTap = tap;
  return false;
}

/** What every control is made of: large enough for a thumb, visibly pressed, and deaf to a double tap. */
export function Touchable({
  style,
  onPress,
  repeatable = false,
  ...rest
}: TouchableProps): ReactNode {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: MIN_TARGET, minWidth: MIN_TARGET },
        style,
        pressed && { opacity: 0.65 },
      ]}
      onPress={(event) => {
        if (!repeatable && isSecondTap(event)) return;
        Keyboard.dismiss();
        onPress();
      }}
      {...rest}
    />
  );
}
