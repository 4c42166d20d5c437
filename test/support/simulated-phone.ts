import { randomUUID } from 'node:crypto';
import {
  freeSlots,
  may,
  removalRefusal,
  UPLOAD_CHUNK_BYTES,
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
import { ownSection } from '../../apps/mobile/src/reports/shown-report.ts';
import { stepsOf } from '../../apps/mobile/src/reports/steps.ts';
import { IDENTITIES, type TestIdentity } from '../../dev/identities.ts';
import { samplePhoto, sampleVideo } from './media.ts';
import { sampleScene, sampleSignature, SECTION_A, SECTION_B } from './samples.ts';
import { ScreenlessPhone } from './screenless-phone.ts';

const SECTIONS = { A: SECTION_A, B: SECTION_B };
const SAMPLES = {
  photo: () => samplePhoto(),
  video: () => sampleVideo({ sizeBytes: 1.25 * UPLOAD_CHUNK_BYTES }),
};

/** A phone with a driver, who acts through the same commands as the screens do. */
export class SimulatedPhone extends ScreenlessPhone {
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

  /** It excuses only those that found no slot, so that a lost one still shows. */
  goOnWithoutFiles() {
    const ids = filesNeedingChoice(this.document).map(({ item }) => item.id);
    if (ids.length === 0) return;
    for (const { id, transfer } of this.document.media)
      if (ids.includes(id) && transfer.kind !== 'ended') this.did.droppedIds.add(id);
    leaveFilesOut(this.session, this.reportId);
  }

  #chooseFile(choice: number, isCandidate: (entry: Entry) => unknown) {
    const candidates = entriesOf(this.document).filter(isCandidate);
    return candidates[choice % candidates.length];
  }
}
