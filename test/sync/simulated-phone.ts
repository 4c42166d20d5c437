import { createHttp } from '../../apps/mobile/src/api/http.ts';
import { createSession, type Session } from '../../apps/mobile/src/session/session.ts';
import { TestDevice } from '../support/device/test-device.ts';
import type { Driver } from '../support/driver.ts';
import { BadSignal, type Fate } from './bad-signal.ts';

/** The app's real session with one report on screen. No timer runs: the schedule turns its loops. */
export class SimulatedPhone {
  readonly signal = new BadSignal();
  device = new TestDevice(null);
  session: Session;
  readonly #serverUrl: string;
  readonly #reportId: string;
  readonly #signIn: () => Promise<Driver>;
  #round: Promise<unknown> | null = null;
  #upload: Promise<unknown> | null = null;

  constructor(serverUrl: string, reportId: string, signIn: () => Promise<Driver>) {
    this.#serverUrl = serverUrl;
    this.#reportId = reportId;
    this.#signIn = signIn;
  }

  async signIn() {
    const { session } = await this.#signIn();
    this.session?.stop();
    this.#launch(session.account);
    await this.session.tokens.keep(session);
  }

  /** The new life gets a copy of the disk, so nothing that the old one still does can reach it. */
  async killAndRelaunch() {
    const copy = copyOf(this.device);
    await this.signal.dealToAll('late');
    this.device = copy;
    this.#launch(this.session.account);
  }

  /** Keeps both loops going, while their next requests meet these fates. */
  async struggle(fates: Fate[]) {
    for (const fate of fates) {
      this.#round ??= this.#runRound().finally(() => (this.#round = null));
      this.#upload ??= this.#uploadNext().finally(() => (this.#upload = null));
      await this.signal.deal(fate);
    }
  }

  /** A round and every upload, with a good signal. */
  catchUp() {
    return this.signal.whileClear(async () => {
      await Promise.all([this.#round, this.#upload]);
      await this.#runRound();
      // A refresh that arrives after its successor was used ends the sign-in, as a theft would.
      if (this.session.tokens.expired.getState()) {
        await this.signIn();
        await this.#runRound();
      }
      while (await this.#uploadNext());
    });
  }

  #launch(account) {
    const network = { ...this.device.network, fetch: this.signal.fetch };
    this.session = createSession(this.device, createHttp(network, this.#serverUrl), account);
  }

  async #runRound() {
    const { reports, reportSync, syncLoop } = this.session;
    const stopWatching = reports.get(this.#reportId) && reportSync.watch(this.#reportId);
    await syncLoop.run();
    stopWatching?.();
  }

  /** False when there is nothing to send, or the request failed. */
  #uploadNext() {
    return this.session.uploader.sendNext().catch(() => false);
  }
}

function copyOf({ stored, secrets, files }: TestDevice) {
  const copy = new TestDevice(null);
  stored.forEach((value, key) => copy.stored.set(key, value));
  secrets.forEach((secret, name) => copy.secrets.set(name, secret));
  files.kept.forEach((bytes, path) => copy.files.kept.set(path, bytes));
  return copy;
}
