import type { ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Notice } from './notice.tsx';
import { SPACE } from './theme.ts';

// The taller of the two systems', so that a toast never covers Back.
const HEADER_HEIGHT = 64;

/** Toasts vanish, so they carry good news only. An error goes beside its cause. */
export function showGoodNews(text: string): void {
  Toast.show({ type: 'success', text1: text, visibilityTime: 2500 });
  AccessibilityInfo.announceForAccessibility(text);
}

const CONFIG: ToastConfig = {
  success: ({ text1 }) =>
    text1 && (
      <View aria-hidden style={{ width: '100%', paddingHorizontal: SPACE.lg }}>
        <Notice tone="success" text={text1} />
      </View>
    ),
};

export function GoodNewsToast(): ReactNode {
  const { top } = useSafeAreaInsets();
  return <Toast config={CONFIG} topOffset={top + HEADER_HEIGHT + SPACE.sm} />;
}
