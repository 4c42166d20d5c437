import { randomUUID } from 'node:crypto';
import {
  freeSlots,
  isOpen,
  may,
  removalRefusal,
  UPLOAD_CHUNK_BYTES,
  type Account,
  type MediaKind,
  type PartySection,
  type ReportView,
  type Scene,
} from '@tutanak/domain';
import { mayConfirm, maySubmit } from '../../apps/mobile/src/reports/agreement.ts';
import { confirmReport, submitReport } from '../../apps/mobile/src/reports/commands/agree.ts';
import { bringAlong, findOwnStart } from '../../apps/mobile/src/reports/commands/bring-along.ts';
import { keepNumber, withTypedNumber } from '../../apps/mobile/src/reports/commands/identity.ts';
import {
  deleteFile,
  dropFile,
  leaveFilesOut,
  retryFile,
} from '../../apps/mobile/src/reports/commands/media.ts';
import {
  handOver,
  signReport,
  takeBack,
} from '../../apps/mobile/src/reports/commands/one-phone.ts';
import { startReport } from '../../apps/mobile/src/reports/commands/start.ts';
import { endReport, separate } from '../../apps/mobile/src/reports/commands/ways-out.ts';
import { isLent, type Change } from '../../apps/mobile/src/reports/document.ts';
import {
  withPartyEdit,
  withSceneEdit,
  withTypedName,
} from '../../apps/mobile/src/reports/edits.ts';
import {
  entriesOf,
  filesNeedingChoice,
  isInReport,
  type Entry,
} from '../../apps/mobile/src/reports/entries.ts';
import { ownSection, shownReport } from '../../apps/mobile/src/reports/shown-report.ts';
import { stepsOf } from '../../apps/mobile/src/reports/steps.ts';
import { createConnection } from '../../apps/mobile/src/session/connection.ts';
import { createSession, type Session } from '../../apps/mobile/src/session/session.ts';
import { IDENTITIES, type TestIdentity } from '../../dev/identities.ts';
import { BadSignal, type RequestOutcome } from './bad-signal.ts';
import { TestDevice } from './device/test-device.ts';
import { Driver } from './driver.ts';
import { samplePhoto, sampleVideo } from './media.ts';
import { sampleScene, sampleSignature, SECTION_A, SECTION_B } from './samples.ts';
import type { World } from './world.ts';

const SECTIONS = { A: SECTION_A, B: SECTION_B };
const SAMPLES = {
  photo: () => samplePhoto(),
  video: () => sampleVideo({ sizeBytes: 1.25 * UPLOAD_CHUNK_BYTES }),
};

/**
 * The app's real session and commands, with no screens and one report in view. No timer runs: a
 * test says when it syncs, and over what signal.
 */
export class SimulatedPhone {
  /** What its driver did, remembered apart from the app. */
  readonly did = {
    party: null as PartySection | null,
    scene: null as Scene | null,
    /** Files go by their hash, since one that is offered again gets a new id. */
    kept: new Set<string>(),
    deleted: new Set<string>(),
    droppedIds: new Set<string>(),
    /** What was on screen at each press of Confirm. */
    confirmed: [] as ReportView[],
    /** How the driver last asked for each report to end, by its id. */
    endings: new Map<string, 'submit' | 'withdraw' | 'delete'>(),
  };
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
    const phone = new SimulatedPhone(server.url);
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

  start(section = SECTION_A, change = {}) {
    this.reportId = randomUUID();
    Object.assign(this.did, { scene: sampleScene(), party: section });
    startReport(this.session, {
      id: this.reportId,
      driver: this.session.account,
      scene: this.did.scene,
      section,
      ...change,
    });
  }

  scan({ id, invite }: Pick<ReportView, 'id' | 'invite'>) {
    this.reportId = id;
    this.session.joining.begin({ code: invite.code, reportId: id });
  }

  edit(change: Change) {
    this.session.reports.edit(this.reportId, change);
  }

  writeStatement(statement: string) {
    this.did.party = { ...SECTIONS[this.role], statement };
    this.edit((document) => withPartyEdit(document, this.did.party));
  }

  writeAddress(addressText: string) {
    if (this.role === 'B') return;
    this.did.scene = { ...this.did.scene, addressText };
    this.edit((document) => withSceneEdit(document, { addressText }));
  }

  async shoot(kind: MediaKind = 'photo') {
    if (freeSlots(this.shown.media, kind, this.role) === 0) return;
    const file = await SAMPLES[kind === 'video' ? kind : 'photo']();
    const stamp = { takenAt: null, coordinates: null };
    await this.session.mediaIntake.add(
      this.reportId,
      { ...this.device.files.capture(file), kind },
      stamp,
    );
    this.did.kept.add(file.declaration.sha256);
  }

  deleteFile(choice: number) {
    const entry = this.#chooseFile(
      choice,
      ({ path, item }) => path && !removalRefusal(this.shown, item),
    );
    if (!entry) return;
    deleteFile(this.session, this.reportId, entry);
    this.did.kept.delete(entry.item.sha256);
    this.did.deleted.add(entry.item.sha256);
  }

  dropAwaitedFile(choice: number) {
    const entry = this.#chooseFile(
      choice,
      (each) => isInReport(each) && each.status !== 'uploaded',
    );
    if (!entry) return;
    dropFile(this.session, this.reportId, entry);
    this.did.droppedIds.add(entry.item.id);
  }

  offerFileAgain(choice: number) {
    const entry = this.#chooseFile(choice, (each) => !isInReport(each));
    if (entry) retryFile(this.session, this.reportId, entry);
  }

  confirm() {
    if (filesNeedingChoice(this.document).length > 0) this.#goOnWithoutFiles();
    if (mayConfirm(this.document)) {
      this.did.confirmed.push(this.shown);
      // The driver has read any news on the way to this button.
      if (!this.document.ending) this.did.endings.delete(this.reportId);
    }
    // Its request waits for an outcome like any other, and a refusal only shows a notice.
    void Promise.allSettled([confirmReport(this.session, this.document)]);
  }

  submit() {
    if (maySubmit(this.document)) this.did.endings.set(this.reportId, 'submit');
    submitReport(this.session, this.document);
  }

  async withdraw() {
    if (!may(this.shown, 'withdraw')) return;
    this.did.endings.set(this.reportId, 'withdraw');
    await endReport(this.session, this.reportId, 'withdraw');
  }

  /** As A, removes B. As B, leaves. */
  separate() {
    if (may(this.shown, 'separate'))
      void Promise.allSettled([separate(this.session, this.reportId)]);
  }

  async bringAlong() {
    const ownStart = findOwnStart(this.session.reports, this.shown);
    if (ownStart) await bringAlong(this.session, ownStart.id, this.reportId);
  }

  async typeIdentity({ fullName, nationalId }: TestIdentity) {
    this.edit((document) =>
      withTypedNumber(withTypedName(document, fullName), nationalId, { insists: false }),
    );
    await keepNumber(this.session, this.reportId, nationalId);
  }

  /** The other driver takes this phone, and fills in their part. */
  async lendTo(guest: TestIdentity) {
    handOver(this.session, this.reportId, 'tr');
    if (!isLent(this.document)) return;
    if (stepsOf(this.document).includes('identity')) await this.typeIdentity(guest);
    this.edit((document) =>
      withPartyEdit(document, { ...SECTION_B, statement: ownSection(document).statement }),
    );
  }

  /** The guest, who is holding the phone, and then its owner. */
  bothSign() {
    signReport(this.session, this.reportId, sampleSignature(6));
    takeBack(this.session, this.reportId);
    signReport(this.session, this.reportId, sampleSignature(4));
  }

  async signOnOnePhone(guest: TestIdentity = IDENTITIES.burak) {
    await this.lendTo(guest);
    if (!isLent(this.document)) return;
    this.bothSign();
    this.did.endings.set(this.reportId, 'submit');
  }

  async reportsOnServer() {
    return Array.fromAsync(await this.driver.list(), (summary) => this.driver.read(summary));
  }

  /** As on opening the app at Home with a good signal. */
  async catchUpWithAll() {
    await this.signal.whileClear(() => this.session.reportSync.refreshList());
    await this.catchUp();
  }

  /** Only without those that were rightly left out, so that a lost one still shows. */
  #goOnWithoutFiles() {
    for (const { id, transfer } of this.document.media)
      if (transfer.kind === 'turned_away') this.did.droppedIds.add(id);
    leaveFilesOut(this.session, this.reportId);
  }

  #chooseFile(choice: number, isCandidate: (entry: Entry) => unknown) {
    const candidates = entriesOf(this.document).filter(isCandidate);
    return candidates[choice % candidates.length];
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
