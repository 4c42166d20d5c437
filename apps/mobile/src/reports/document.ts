import {
  isOpen,
  type Instant,
  type Invite,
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
import type { OwnMedia } from './own-media.ts';

/** A report as it was started on this phone, code and all, with no connection needed. */
export interface Draft {
  driver: Pick<Party, 'fullName' | 'maskedId'>;
  scene: Scene;
  invite: Invite;
  createdAt: Instant;
}

/** What the server has of the report, as far as this phone knows. */
export type ServerCopy = { kind: 'none'; draft: Draft } | { kind: 'held'; report: ReportView };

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

/** A way to end the report, which waits until the server has heard of it. */
export type Ending =
  { kind: 'submit'; revision: number } | { kind: 'withdraw' } | { kind: 'delete' };

/** All that the phone keeps about one report. Its states change only in transitions.ts. */
export interface ReportDocument {
  id: string;
  server: ServerCopy;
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
  ending: Ending | null;
  /** Why the server would not take the work. None of it is sent again until the driver acts. */
  refusal: FailureCode | null;
  /** What this driver last confirmed, to show them what has changed since. */
  confirmed: ReportContent | null;
}

export type Change = (document: ReportDocument) => ReportDocument;

export function newDocument(id: string, server: ServerCopy, writerId: string): ReportDocument {
  return {
    id,
    server,
    writerId,
    seq: 0,
    unsent: { scene: null, party: null },
    halfTyped: {},
    media: [],
    removals: [],
    handover: null,
    unsentSigning: null,
    ending: null,
    refusal: null,
    confirmed: null,
  };
}

/** The server's last answer. */
export function heldReport({ server }: ReportDocument): ReportView | null {
  return server.kind === 'held' ? server.report : null;
}

/** The role of the account on this phone, whoever is holding it. */
export function ownerRole({ server }: ReportDocument): Role {
  return server.kind === 'none' ? 'A' : server.report.myRole;
}

export function isClosed({ server }: ReportDocument): boolean {
  return server.kind !== 'none' && !isOpen(server.report);
}

export function isLent({ handover }: ReportDocument): boolean {
  return handover?.holder === 'B';
}
