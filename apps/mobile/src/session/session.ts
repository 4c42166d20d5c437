import { QueryClient } from '@tanstack/react-query';
import type { Account, Day } from '@tutanak/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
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
import { stored, type Stored } from '../storage/stored.ts';
import { userStorage } from '../storage/user-storage.ts';
import type { Connection } from './connection.ts';
import { DamageHistory } from './damage-history.ts';
import { DeletionRequest } from './deletion-request.ts';
import { knownDetailsOf, NOTHING_KNOWN } from './known-details.ts';
import { NoticeSettings } from './notice-settings.ts';
import { SavedDetailsStore } from './saved-details-store.ts';
import { SIGNED_OUT, SignedOutWork } from './signed-out-work.ts';

/** All that belongs to whoever is using the phone. It is built anew for each, so nothing carries over. */
export interface Session extends CommandContext {
  /** Null while nobody is signed in. Reports can then be made, and nothing is sent. */
  account: Account | null;
  tokens: TokenKeeper;
  storage: Storage;
  queryClient: QueryClient;
  mediaIntake: MediaIntake;
  uploader: Uploader;
  joining: Joining;
  savedDetails: SavedDetailsStore;
  damageHistory: DamageHistory;
  noticeSettings: NoticeSettings;
  deletion: DeletionRequest;
  signedOutWork: SignedOutWork | null;
  /** While signed out: the report whose driver has just typed their identity number. */
  unlockedReportId: StoreApi<string | null>;
  /** The last day to object, for each report whose driver wants to be reminded of it. */
  objectionReminders: Stored<Record<string, Day>>;
  start(): void;
  stop(): void;
}

export function createSession(
  connection: Connection,
  account: Account | null,
  onDeleted: () => Promise<void>,
): Session {
  const { device, http, publicApi, clock, crashes } = connection;
  const userId = account?.id ?? SIGNED_OUT;
  const tokens = new TokenKeeper(publicApi, device.keychain, userId);
  const api = createApi(new SignedInClient(http, tokens));
  const storage = userStorage(connection.storage, userId);
  const queryClient = createQueryClient(storage, crashes.recordIfBug);

  const loopOf = (startJobs: () => Promise<void>[]): SyncLoop =>
    new SyncLoop(device.network, startJobs, crashes.recordIfBug);
  const syncLoop = loopOf(() => [
    ...[deletion, signedOutWork, joining, savedDetails, damageHistory].flatMap(
      (part) => part?.sync() ?? [],
    ),
    ...reportSync.sync(),
  ]);
  // Apart, so that neither a video nor what nobody waits for holds up an edit.
  const uploadLoop = loopOf(() => [uploader.sendAll()]);
  const backgroundLoop = loopOf(() => [noticeSettings.sync(), crashes.sync(api)]);
  const loops = [syncLoop, uploadLoop, backgroundLoop];

  const reportsOf = (id: string): ReportStore =>
    new ReportStore(userStorage(connection.storage, id), userFolder(id), device, syncLoop);
  const reports = reportsOf(userId);
  const savedDetails: SavedDetailsStore = new SavedDetailsStore(storage, api, syncLoop);
  const known = account ? knownDetailsOf(api, queryClient, savedDetails) : NOTHING_KNOWN;
  const syncContext = { api, device, clock, reports, known };
  const reportSync: ReportSync = new ReportSync(syncContext, syncLoop);
  const context = { ...syncContext, reportSync, syncLoop, uploadLoop };

  const mediaIntake = new MediaIntake(storage, device, reports);
  const uploader: Uploader = new Uploader(context, publicApi);
  const joining: Joining = new Joining(storage, context, syncLoop);
  const damageHistory: DamageHistory = new DamageHistory(storage, api, syncLoop);
  const noticeSettings: NoticeSettings = new NoticeSettings(
    api,
    device.notifications,
    backgroundLoop,
  );
  const deletion = new DeletionRequest(connection, storage, api, onDeleted);
  const signedOutWork: SignedOutWork | null =
    account && new SignedOutWork(storage, reportsOf(SIGNED_OUT), context, account);
  let subscriptions: (() => void)[] = [];

  function catchUp(): void {
    savedDetails.refresh();
    void reportSync.refreshList();
  }

  return {
    ...context,
    account,
    tokens,
    storage,
    queryClient,
    mediaIntake,
    uploader,
    joining,
    savedDetails,
    damageHistory,
    noticeSettings,
    deletion,
    signedOutWork,
    unlockedReportId: createStore<string | null>(() => null),
    objectionReminders: stored(storage, 'objection-reminders', {}),
    start() {
      void mediaIntake.recoverPicks();
      if (!account || account.deletionRequestedAt) return;
      subscriptions = [
        reports.list.subscribe(() => uploadLoop.runSoon()),
        keepQueriesCurrent(queryClient, device.network),
        device.network.onChanceToSync(catchUp),
      ];
      for (const loop of loops) loop.start();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const loop of loops) loop.stop();
      reports.close();
    },
  };
}
