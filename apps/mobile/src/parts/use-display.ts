import { useFocusEffect } from 'expo-router';
import { useDevice } from '../session/runtime.ts';

/** For a screen that is looked at, or filmed with, for a while without being touched. */
export function useKeepAwake(): void {
  useFocusEffect(useDevice().display.keepAwake);
}

export function useFullBrightness(): void {
  useFocusEffect(useDevice().display.brighten);
}
