import { randomUUID } from 'node:crypto';
import {
  freeSlots,
  isOpen,
  partyOf,
  UPLOAD_CHUNK_BYTES,
  type MediaKind,
  type PartySection,
  type ReportView,
  type Role,
  type Scene,
} from '@tutanak/domain';
import { lacking } from '../../apps/mobile/src/features/review/lacking.ts';
import { startReport } from '../../apps/mobile/src/features/start/start-report.ts';
import { confirmReport, submitReport } from '../../apps/mobile/src/reports/commands/agree.ts';
import { hasUnsentContent, shownReport } from '../../apps/mobile/src/reports/document.ts';
import { withPartyEdit, withSceneEdit } from '../../apps/mobile/src/reports/edits.ts';
import {
  withMediaDeleted,
  withMediaDropped,
  withMediaOffered,
} from '../../apps/mobile/src/reports/own-media.ts';
import type { Change } from '../../apps/mobile/src/reports/report-store.ts';
import type { Driver } from '../support/driver.ts';
import { samplePhoto, sampleVideo } from '../support/media.ts';
import { sampleScene, SECTION_A, SECTION_B } from '../support/samples.ts';
import type { SimulatedPhone } from './simulated-phone.ts';

const SECTIONS = { A: SECTION_A, B: SECTION_B };
const SAMPLES = {
  photo: () => samplePhoto(),
  video: () => sampleVideo({ sizeBytes: 1.25 * UPLOAD_CHUNK_BYTES }),
};

/** Does what the screens would let a driver do, and remembers it apart from the app. */
export class SimulatedDriver {
  readonly did = {
    party: null as PartySection | null,
    scene: null as Scene | null,
    /** Files go by their hash, since one that is offered again gets a new id. */
    kept: new Set<string>(),
    deleted: new Set<string>(),
    droppedIds: new Set<string>(),
    /** What was on screen at each press of Confirm. */
    confirmed: [] as ReportView[],
  };
  readonly role: Role;
  readonly reportId: string;
  readonly phone: SimulatedPhone;
  /** The same person with a perfect connection, to read what the server really holds. */
  readonly direct: Driver;

  constructor(role: Role, reportId: string, phone: SimulatedPhone, direct: Driver) {
    this.role = role;
    this.reportId = reportId;
    this.phone = phone;
    this.direct = direct;
  }

  get document() {
    return this.phone.session.reports.get(this.reportId);
  }

  get shown() {
    return shownReport(this.document);
  }

  get canAct() {
    return this.document !== null && isOpen(this.shown);
  }

  start() {
    const { device, session } = this.phone;
    this.did.scene = sampleScene();
    this.did.party = SECTION_A;
    startReport(
      { device, reports: session.reports },
      { id: this.reportId, driver: session.account, scene: this.did.scene, section: SECTION_A },
    );
  }

  scan({ id, invite }: ReportView) {
    this.phone.session.joining.begin({ code: invite.code, reportId: id });
  }

  writeStatement(statement: string) {
    this.did.party = { ...SECTIONS[this.role], statement };
    this.#edit((document) => withPartyEdit(document, this.did.party));
  }

  writeAddress(addressText: string) {
    this.did.scene = { ...this.did.scene, addressText };
    this.#edit((document) => withSceneEdit(document, { addressText }));
  }

  async shoot(kind: MediaKind) {
    if (freeSlots(this.shown.media, kind) === 0) return;
    const { device, session } = this.phone;
    const file = await SAMPLES[kind]();
    const stamp = { takenAt: null, coordinates: null };
    await session.mediaIntake.add(this.reportId, device.files.capture(file), stamp);
    this.did.kept.add(file.declaration.sha256);
  }

  deleteFile(choice: number) {
    const own = choose(this.document.media, choice);
    if (!own) return;
    this.#edit((document) => withMediaDeleted(document, own.id));
    this.phone.device.files.erase(own.path);
    this.did.kept.delete(own.declaration.sha256);
    this.did.deleted.add(own.declaration.sha256);
  }

  dropAwaitedFile(choice: number) {
    const awaited = this.shown.media.filter(({ status }) => status !== 'uploaded');
    const item = choose(awaited, choice);
    if (!item) return;
    this.#edit((document) => withMediaDropped(document, item.id));
    this.did.droppedIds.add(item.id);
  }

  offerFileAgain(choice: number) {
    const listedIds = this.shown.media.map(({ id }) => id);
    const leftOut = this.document.media.filter(({ id }) => !listedIds.includes(id));
    const own = choose(leftOut, choice);
    if (own) this.#edit((document) => withMediaOffered(document, own.id, randomUUID()));
  }

  confirm() {
    if (!this.#isReady() || this.#hasConfirmed()) return;
    this.did.confirmed.push(this.shown);
    // Its request waits for a fate like any other, and a refusal only shows a notice.
    void Promise.allSettled([confirmReport(this.phone.session, this.shown)]);
  }

  submit() {
    if (this.#isReady() && this.#hasConfirmed()) submitReport(this.phone.session, this.shown);
  }

  #isReady() {
    return lacking(this.document).length === 0 && !hasUnsentContent(this.document);
  }

  #hasConfirmed() {
    return partyOf(this.shown, this.role).confirmedAt !== null;
  }

  #edit(change: Change) {
    this.phone.session.reports.edit(this.reportId, change);
  }
}

function choose<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
