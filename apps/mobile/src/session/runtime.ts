import type { i18n } from 'i18next';
import { createContext, use } from 'react';
import type { Device } from '../device/device.ts';
import { startI18n } from '../i18n/i18n.ts';
import { Auth } from './auth.ts';
import { CrashReports } from './crash-reports.ts';

/** What lives for as long as the app runs, whoever is signed in. */
export interface Runtime {
  device: Device;
  apiUrl: string;
  crashes: CrashReports;
  auth: Auth;
  i18n: i18n;
}

export function createRuntime(device: Device, apiUrl: string): Runtime {
  const crashes = new CrashReports(device.storage);
  device.onUncaughtError((error) => crashes.record(error));
  return { device, apiUrl, crashes, auth: new Auth(device, apiUrl), i18n: startI18n(device) };
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('The app was rendered without its runtime.');
  return runtime;
}

export function useDevice(): Device {
  return useRuntime().device;
}
