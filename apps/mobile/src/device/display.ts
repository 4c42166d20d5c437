import {
  getBrightnessAsync,
  restoreSystemBrightnessAsync,
  setBrightnessAsync,
} from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

/** Each lasts until its result is called. */
export interface Display {
  keepAwake(): () => void;
  brighten(): () => void;
}

let nextTag = 0;

// Android refuses these calls while the app has no activity, and then there is nothing to undo.
const ignore = (): void => undefined;

export const phoneDisplay: Display = {
  keepAwake() {
    const tag = `screen-${nextTag++}`;
    const activated = activateKeepAwakeAsync(tag).catch(ignore);
    return () => void activated.then(() => deactivateKeepAwake(tag)).catch(ignore);
  },

  brighten() {
    const raised = raiseBrightness().catch(ignore);
    return () => void raised.then((restore) => restore?.()).catch(ignore);
  },
};

async function raiseBrightness(): Promise<() => Promise<void>> {
  const before = await getBrightnessAsync();
  await setBrightnessAsync(1);
  // On iOS the level is the phone's own, and stays until it is set back.
  return Platform.OS === 'ios' ? () => setBrightnessAsync(before) : restoreSystemBrightnessAsync;
}
