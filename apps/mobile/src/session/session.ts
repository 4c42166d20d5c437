import { QueryClient } from '@tanstack/react-query';
import type { Account } from '@tutanak/domain';
import { createApi } from '../api/api.ts';
import { createQueryClient, keepQueriesCurrent } from '../api/queries.ts';
import { SignedInClient } from '../api/signed-in-client.ts';
import { SyncLoop } from '../api/sync-loop.ts';
import { TokenKeeper } from '../api/token-keeper.ts';
import type { Storage } from '../device/storage.ts';
import type { CommandContext } from '../reports/commands/context.ts';
import { Joining } from '../reports/joining.ts';
import { MediaIntake } from '../reports/media-intake.ts';
import { ReportStore } from '../reports/report-store.ts';
import { ReportSync } from '../reports/sync/report-sync.ts';
import { Uploader } from '../reports/sync/uploader.ts';
import { userFolder } from '../reports/user-files.ts';
import { userStorage } from '../storage/user-storage.ts';
import type { Connection } from './connection.ts';
import { DamageHistory } from './damage-history.ts';
import { knownDetails } from './known-details.ts';
import { NoticeSettings } from './notice-settings.ts';
import { SavedDetailsStore } from './saved-details-store.ts';

/** All that belongs to the signed-in user. It is built anew for each, so nothing carries over. */
export interface Session extends CommandContext {
  account: Account;
  tokens: TokenKeeper;
  storage: Storage;
  queryClient: QueryClient;
  mediaIntake: MediaIntake;
  uploader: Uploader;
  joining: Joining;
  savedDetails: SavedDetailsStore;
  damageHistory: DamageHistory;
  noticeSettings: NoticeSettings;
  start(): void;
  stop(): void;
}

export function createSession(connection: Connection, account: Account): Session {
  const { device, http, publicApi, crashes } = connection;
  const tokens = new TokenKeeper(publicApi, device.keychain, account.id);
  const api = createApi(new SignedInClient(http, tokens));
  const storage = userStorage(device.storage, account.id);
  const queryClient = createQueryClient(storage, crashes.recordIfBug);

  const loopOf = (startJobs: () => Promise<void>[]): SyncLoop =>
    new SyncLoop(device.network, startJobs, crashes.recordIfBug);
  const syncLoop = loopOf(() => [
    joining.sync(),
    savedDetails.sync(),
    damageHistory.sync(),
    ...reportSync.sync(),
  ]);
  // Apart, so that neither a video nor what nobody waits for holds up an edit.
  const uploadLoop = loopOf(() => [uploader.sendAll()]);
  const backgroundLoop = loopOf(() => [noticeSettings.sync(), crashes.sync(api)]);
  const loops = [syncLoop, uploadLoop, backgroundLoop];

  const reports = new ReportStore(storage, userFolder(account.id), device, syncLoop);
  const context = { api, device, reports };
  const reportSync: ReportSync = new ReportSync(context, syncLoop);
  const mediaIntake = new MediaIntake(storage, device, reports);
  const uploader: Uploader = new Uploader(context, publicApi);
  const savedDetails: SavedDetailsStore = new SavedDetailsStore(storage, api, syncLoop);
  const joining: Joining = new Joining(storage, context, syncLoop, (day) =>
    knownDetails({ api, queryClient, savedDetails }, day),
  );
  const damageHistory: DamageHistory = new DamageHistory(storage, api, syncLoop);
  const noticeSettings: NoticeSettings = new NoticeSettings(
    api,
    device.notifications,
    backgroundLoop,
  );
  let subscriptions: (() => void)[] = [];

  return {
    ...context,
    account,
    tokens,
    storage,
    queryClient,
    reportSync,
    mediaIntake,
    uploader,
    joining,
    savedDetails,
    damageHistory,
    noticeSettings,
    syncLoop,
    start() {
      subscriptions = [
        reports.list.subscribe(() => uploadLoop.runSoon()),
        keepQueriesCurrent(queryClient, device.network),
      ];
      for (const loop of loops) loop.start();
      void mediaIntake.recoverPicks();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const loop of loops) loop.stop();
      reports.close();
    },
  };
}
