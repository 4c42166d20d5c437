import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Device } from './device/device.ts';
import { createRuntime, RuntimeContext } from './session/runtime.ts';

export function start(device: Device, apiUrl: string): void {
  // The root layout hides it once the fonts are in, so that no blank screen shows between them.
  void SplashScreen.preventAutoHideAsync();
  const runtime = createRuntime(device, apiUrl);
  const routes = require.context('./app');

  function Root(): ReactNode {
    return (
      <RuntimeContext value={runtime}>
        <ExpoRoot context={routes} />
      </RuntimeContext>
    );
  }
  registerRootComponent(Root);
}
