import { isOpen, type Account } from '@tutanak/domain';
import { shownReport } from '../../apps/mobile/src/reports/shown-report.ts';
import { createConnection } from '../../apps/mobile/src/session/connection.ts';
import { createSession, type Session } from '../../apps/mobile/src/session/session.ts';
import { BadSignal, type RequestOutcome } from './bad-signal.ts';
import { TestDevice } from './device/test-device.ts';
import { Driver } from './driver.ts';
import type { World } from './world.ts';

/**
 * The app's real session, with no screens and one report in view. No timer runs: a test says when it
 * syncs, and over what signal.
 */
export class ScreenlessPhone {
  readonly signal = new BadSignal();
  device = new TestDevice(null);
  session: Session;
  /** The same person with a perfect connection, to read what the server really holds. */
  driver: Driver;
  name: string;
  reportId: string;
  readonly serverUrl: string;
  #round: Promise<unknown> | null = null;
  #upload: Promise<unknown> | null = null;

  constructor(serverUrl: string) {
    this.serverUrl = serverUrl;
  }

  static async signedIn(server: Partial<World>, name: string) {
    const phone = new this(server.url);
    // An hour that passes for the server passes for the phone too.
    if (server.services) phone.device.now = () => server.services.now().getTime();
    await phone.signIn(server, name);
    return phone;
  }

  get document() {
    return this.session.reports.get(this.reportId);
  }

  get shown() {
    return shownReport(this.document);
  }

  get role() {
    return this.shown.myRole;
  }

  get canAct() {
    return this.document !== null && isOpen(this.shown);
  }

  get isSignedOut() {
    return this.session.tokens.expired.getState();
  }

  readFromServer() {
    return this.driver.read({ id: this.reportId });
  }

  async signIn(server: Pick<World, 'signIn'>, name: string) {
    this.name = name;
    const { session } = await server.signIn(name);
    this.driver = await server.signIn(name);
    this.session?.stop();
    this.launch(session.account);
    await this.session.tokens.keep(session);
  }

  launch(account: Account | null) {
    this.device.network.fetch = this.signal.fetch;
    this.session = createSession(createConnection(this.device, this.serverUrl), account);
  }

  /** The new life gets a copy of the disk, so nothing that the old one still does can reach it. */
  async killAndRelaunch() {
    const copy = this.device.copy();
    await this.signal.settleAll('late');
    this.device = copy;
    this.launch(this.session.account);
  }

  /** Keeps syncing and uploading, while the next requests have these outcomes. */
  async syncOverBadSignal(outcomes: RequestOutcome[]) {
    for (const outcome of outcomes) {
      this.#round ??= this.#runRound().finally(() => (this.#round = null));
      this.#upload ??= this.#uploadNext().finally(() => (this.#upload = null));
      await this.signal.settleNext(outcome);
    }
  }

  /** A round and every upload, with a good signal. */
  catchUp() {
    return this.signal.whileClear(async () => {
      await Promise.all([this.#round, this.#upload]);
      await this.#runRound();
      while (await this.#uploadNext());
    });
  }

  async reportsOnServer() {
    return Array.fromAsync(await this.driver.list(), (summary) => this.driver.read(summary));
  }

  /** As on opening the app at Home with a good signal. */
  async catchUpWithAll() {
    await this.signal.whileClear(() => this.session.reportSync.refreshList());
    await this.catchUp();
  }

  async #runRound() {
    const { reportSync, syncLoop } = this.session;
    const stopWatching = this.document && reportSync.watch(this.reportId);
    await syncLoop.run();
    stopWatching?.();
  }

  /** False when there is nothing to send, or the request failed. */
  #uploadNext() {
    return this.session.uploader.sendNext().catch(() => false);
  }
}
