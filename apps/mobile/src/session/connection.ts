import type { KyInstance } from 'ky';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHttp } from '../api/http.ts';
import { PublicApi } from '../api/public-api.ts';
import type { Device } from '../device/device.ts';
import { CrashReports } from './crash-reports.ts';

/** The phone and its way to the server, whoever is signed in. */
export interface Connection {
  device: Device;
  apiUrl: string;
  http: KyInstance;
  publicApi: PublicApi;
  /** The server takes nothing more from this version of the app. */
  isOutdated: StoreApi<boolean>;
  crashes: CrashReports;
}

export function createConnection(device: Device, apiUrl: string): Connection {
  const isOutdated = createStore(() => false);
  const http = createHttp(device, apiUrl, () => isOutdated.setState(true));
  return {
    device,
    apiUrl,
    http,
    publicApi: new PublicApi(http),
    isOutdated,
    crashes: new CrashReports(device),
  };
}
