import {
  BLANK_SECTION,
  deriveState,
  isOpen,
  isSame,
  partyOf,
  signingOf,
  type Party,
  type PartyField,
  type PartySection,
  type ReportContent,
  type ReportView,
  type Role,
  type Scene,
  type Signature,
  type SignedVersion,
} from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import { mediaIn, overlayMedia, type OwnMedia } from './own-media.ts';

export interface Unsent<Section> {
  seq: number;
  value: Section;
}

/** Text that does not parse yet. It stays on the phone, and the field is sent as empty. */
type HalfTyped = Partial<Record<PartyField, string>>;

/** Driver B, as entered on driver A's phone. */
export interface Guest extends Pick<Party, 'fullName' | 'maskedId' | 'section'> {
  idKind: 'national_id' | 'passport';
}

/** Two drivers sharing this phone. Nothing of it leaves the phone until both have signed. */
export interface Handover {
  /** Whose section the screens write. */
  holder: Role;
  guest: Guest;
  /** The half-typed text of the driver who is not holding the phone. */
  setAside: HalfTyped;
  guestSigned: { signature: Signature; content: ReportContent } | null;
}

/** All that the phone keeps about one report. */
export interface ReportDocument {
  /** The server's last answer. Until there is one, the draft as it was started, with version 0. */
  server: ReportView;
  /** Kept beside `seq`, so that a phone that loses its count also becomes a new writer. */
  writerId: string;
  /** Rises with every change that the driver makes. */
  seq: number;
  unsent: { scene: Unsent<Scene> | null; party: Unsent<PartySection> | null };
  halfTyped: HalfTyped;
  media: OwnMedia[];
  /** The ids of items that were deleted or dropped here, until the server has heard of it. */
  removals: string[];
  handover: Handover | null;
  unsentSigning: { version: SignedVersion; claimable: boolean } | null;
  /** What the driver asked for last, until the server has done it. */
  request: { kind: 'submit'; revision: number } | { kind: 'delete' | 'withdraw' } | null;
  /** Why the server would not take the work. Nothing more is sent until the driver acts. */
  refusal: FailureCode | null;
  /** What this driver last confirmed, to show them what has changed since. */
  confirmed: ReportContent | null;
}

export function newDocument(server: ReportView, writerId: string): ReportDocument {
  return {
    server,
    writerId,
    seq: 0,
    unsent: { scene: null, party: null },
    halfTyped: {},
    media: [],
    removals: [],
    handover: null,
    unsentSigning: null,
    request: null,
    refusal: null,
    confirmed: null,
  };
}

export function isOnServer({ server }: ReportDocument): boolean {
  return server.version > 0;
}

export function isLent({ handover }: ReportDocument): boolean {
  return handover?.holder === 'B';
}

/** Whether the phone holds content that the server, and so the other driver, has not seen. */
export function hasUnsentContent(document: ReportDocument): boolean {
  const { server, unsent, removals } = document;
  if (document.unsentSigning) return true;
  if (!isOpen(server)) return false;
  if (document.handover) return true;
  if (removals.length > 0 || mediaIn(document, 'undeclared').length > 0) return true;
  return !isOnServer(document) || unsent.scene !== null || unsent.party !== null;
}

export function withAnswer(document: ReportDocument, answer: ReportView): ReportDocument {
  return answer.version > document.server.version ? { ...document, server: answer } : document;
}

const shownReports = new WeakMap<ReportDocument, ReportView>();

/** The server's answer with the unsent work laid over it. One document always gives one object. */
export function shownReport(document: ReportDocument): ReportView {
  const report = shownReports.get(document) ?? overlayGuest(overlay(document), document);
  shownReports.set(document, report);
  return report;
}

/** The section that this phone is writing. */
export function ownSection(document: ReportDocument): PartySection {
  const report = shownReport(document);
  return partyOf(report, report.myRole)?.section ?? BLANK_SECTION;
}

function overlay(document: ReportDocument): ReportView {
  const { server, unsent } = document;
  if (!isOpen(server)) return server;
  const scene = unsent.scene?.value ?? server.scene;
  const parties = server.parties.map((party) =>
    party.role === server.myRole && unsent.party
      ? { ...party, section: unsent.party.value }
      : party,
  );
  const { media, isEdit } = overlayMedia(document);
  if (!isEdit && isSame([scene, parties], [server.scene, server.parties])) {
    return { ...server, media };
  }

  // The server will clear both confirmations as soon as it hears of this.
  const edited = {
    ...server,
    scene,
    media,
    parties: parties.map((party) => ({ ...party, confirmedAt: null })),
  };
  return { ...edited, state: deriveState(edited) };
}

/** The guest takes the place of anyone who joined by code, as they will on the server. */
function overlayGuest(report: ReportView, { handover, unsentSigning }: ReportDocument): ReportView {
  const guest = unsentSigning ? partyOf(unsentSigning.version.content, 'B') : handover?.guest;
  const owner = partyOf(report, 'A');
  if (!guest || !owner || !isOpen(report)) return report;

  const { fullName, maskedId, section } = guest;
  const shared: ReportView = {
    ...report,
    myRole: handover?.holder ?? 'A',
    parties: [
      { ...owner, confirmedAt: null },
      { role: 'B', fullName, maskedId, section, verified: false, confirmedAt: null },
    ],
    media: report.media.filter(({ role }) => role === 'A'),
    signing: unsentSigning && signingOf(unsentSigning.version, unsentSigning.claimable),
  };
  return { ...shared, state: deriveState(shared) };
}
