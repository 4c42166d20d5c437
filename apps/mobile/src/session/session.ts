import { QueryClient } from '@tanstack/react-query';
import type { Account } from '@tutanak/domain';
import type { KyInstance } from 'ky';
import { createApi, type Api } from '../api/api.ts';
import { SyncLoop } from '../api/sync-loop.ts';
import { TokenKeeper } from '../api/token-keeper.ts';
import type { Device } from '../device/device.ts';
import type { Storage } from '../device/storage.ts';
import { Joining } from '../reports/joining.ts';
import { MediaIntake } from '../reports/media-intake.ts';
import { ReportStore } from '../reports/report-store.ts';
import { ReportSync } from '../reports/sync/report-sync.ts';
import { Uploader } from '../reports/sync/uploader.ts';
import { userFolder } from '../reports/user-files.ts';
import { userStorage } from '../storage/user-storage.ts';
import { DamageHistory } from './damage-history.ts';
import { SavedDetailsStore } from './saved-details-store.ts';

/** All that belongs to the signed-in user. It is built anew for each, so nothing carries over. */
export interface Session {
  account: Account;
  tokens: TokenKeeper;
  api: Api;
  storage: Storage;
  queryClient: QueryClient;
  reports: ReportStore;
  reportSync: ReportSync;
  mediaIntake: MediaIntake;
  uploader: Uploader;
  joining: Joining;
  savedDetails: SavedDetailsStore;
  damageHistory: DamageHistory;
  syncLoop: SyncLoop;
  start(): void;
  stop(): void;
}

export function createSession(device: Device, http: KyInstance, account: Account): Session {
  const tokens = new TokenKeeper(http, device.keychain, account.id);
  const api = createApi(http, tokens);
  const storage = userStorage(device.storage, account.id);
  // Calls are always tried, and fail fast: one bar of signal looks no different from none.
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  const syncLoop: SyncLoop = new SyncLoop(device.network, () => [
    joining.sync(),
    savedDetails.sync(),
    damageHistory.sync(),
    ...reportSync.sync(),
  ]);
  const reports = new ReportStore(storage, userFolder(account.id), device, syncLoop);
  const reportSync = new ReportSync({ api, device, reports }, syncLoop);
  const mediaIntake = new MediaIntake(storage, device, reports);
  const uploader = new Uploader({ api, device, reports }, http);
  const joining = new Joining(storage, api, reports, syncLoop);
  const savedDetails = new SavedDetailsStore(storage, api, syncLoop);
  const damageHistory = new DamageHistory(storage, api, syncLoop);

  return {
    account,
    tokens,
    api,
    storage,
    queryClient,
    reports,
    reportSync,
    mediaIntake,
    uploader,
    joining,
    savedDetails,
    damageHistory,
    syncLoop,
    start() {
      syncLoop.start();
      uploader.start();
      void mediaIntake.recoverPicks();
    },
    stop() {
      syncLoop.stop();
      uploader.stop();
      reports.close();
    },
  };
}
