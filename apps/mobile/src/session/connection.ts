import type { KyInstance } from 'ky';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Clock } from '../api/clock.ts';
import { createHttp } from '../api/http.ts';
import { PublicApi } from '../api/public-api.ts';
import type { Device } from '../device/device.ts';
import type { Storage } from '../device/storage.ts';
import { survivingFullDisk } from '../storage/full-disk.ts';
import { CrashReports } from './crash-reports.ts';

/** The phone and its way to the server, whoever is signed in. */
export interface Connection {
  device: Device;
  /** Use this, and not the device's own. */
  storage: Storage;
  apiUrl: string;
  http: KyInstance;
  publicApi: PublicApi;
  clock: Clock;
  /** The server takes nothing more from this version of the app. */
  isOutdated: StoreApi<boolean>;
  isPhoneFull: StoreApi<boolean>;
  crashes: CrashReports;
}

export function createConnection(device: Device, apiUrl: string): Connection {
  const { storage, isFull, retry } = survivingFullDisk(device.storage);
  device.network.onChanceToSync(retry);

  const clock = new Clock(storage, device.now);
  const isOutdated = createStore(() => false);
  const http = createHttp(device, apiUrl, clock, () => isOutdated.setState(true));
  return {
    device,
    storage,
    apiUrl,
    http,
    publicApi: new PublicApi(http),
    clock,
    isOutdated,
    isPhoneFull: isFull,
    crashes: new CrashReports(storage, device),
  };
}
