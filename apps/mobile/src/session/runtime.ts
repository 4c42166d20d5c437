import { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';
import { createContext, use } from 'react';
import { createQueryClient, keepQueriesCurrent } from '../api/queries.ts';
import type { Device } from '../device/device.ts';
import { startI18n } from '../i18n/i18n.ts';
import { Auth } from './auth.ts';
import { createConnection, type Connection } from './connection.ts';

/** What lives for as long as the app runs, whoever is signed in. */
export interface Runtime extends Connection {
  auth: Auth;
  i18n: i18n;
  /** For reads that need no sign-in. A session has a client of its own. */
  queryClient: QueryClient;
}

export function createRuntime(device: Device, apiUrl: string): Runtime {
  const connection = createConnection(device, apiUrl);
  const { crashes, storage } = connection;
  device.onUncaughtError((error) => crashes.record(error));
  const queryClient = createQueryClient(storage, crashes.recordIfBug);
  keepQueriesCurrent(queryClient, device.network);
  return {
    ...connection,
    auth: new Auth(connection),
    i18n: startI18n(storage, device.languageCode),
    queryClient,
  };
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
