import type {
  GuestIdKind,
  Instant,
  Invite,
  Party,
  PartyField,
  PartySection,
  ReportContent,
  ReportView,
  Role,
  Scene,
  Signature,
  SignedVersion,
} from '@tutanak/domain';
import type { FailureCode } from '../api/failure.ts';
import type { OwnMedia } from './own-media.ts';

/** A report as it was started on this phone, code and all, with no connection needed. */
export interface Draft {
  driver: Pick<Party, 'fullName' | 'maskedId'>;
  isSignedOut: boolean;
  scene: Scene;
  invite: Invite;
  createdAt: Instant;
  /** The accident's time as the phone offered it. Any other was set by the driver. */
  suggestedTime: Instant | null;
  /** `Clock.offset` at the start. If that proves wrong, so were the times that the phone gave. */
  clockOffset: number;
}

/** What the server has of the report, as far as this phone knows. */
export type ServerCopy =
  | { kind: 'none'; draft: Draft }
  | { kind: 'held'; report: ReportView }
  /** A restore has made the server lose this answer. */
  | { kind: 'forgotten'; report: ReportView };

export interface Unsent<Section> {
  seq: number;
  value: Section;
}

/** Text that does not parse yet. It stays on the phone, and the field is sent as empty. */
export type HalfTyped = Partial<Record<PartyField | 'fullName', string>>;

/** Driver B, as entered on driver A's phone. */
export interface Guest extends Pick<Party, 'fullName' | 'maskedId' | 'section'> {
  idKind: GuestIdKind;
  halfTyped: HalfTyped;
  signed: { signature: Signature; content: ReportContent } | null;
}

/** Two drivers sharing this phone. Nothing of the guest's leaves it until both have signed. */
type OnePhone =
  | { stage: 'off' }
  | { stage: 'with_owner' | 'with_guest'; guest: Guest }
  /** A version that is `sent` is kept until the insurer has it, in case the server is restored. */
  | { stage: 'signed' | 'sent'; version: SignedVersion };

/** A way to end the report, which waits until the server has heard of it. */
export type Ending =
  { kind: 'submit'; revision: number } | { kind: 'withdraw' } | { kind: 'delete' };

/** Something that ended otherwise than the driver expects. It shows until they dismiss it. */
export type News =
  | `${Ending['kind']}_refused`
  | 'submit_cancelled_by_you'
  | 'submit_cancelled_by_other'
  | 'submit_undone_by_restore'
  | 'withdrawal_cancelled'
  | 'removal_too_late'
  | 'signing_too_late'
  | 'other_driver_left'
  | 'other_phone_is_back'
  | 'file_not_sent'
  | 'clock_was_wrong'
  | 'moved_out';

/** All that the phone keeps about one report. transitions.ts and one-phone.ts change its states. */
export interface ReportDocument {
  id: string;
  server: ServerCopy;
  /** The last one seen. It brings the two phones together again after a restore. */
  joinCode: string | null;
  /** Kept beside `seq`, so that a phone that loses its count also becomes a new writer. */
  writerId: string;
  /** Rises with every change that the driver makes. */
  seq: number;
  unsent: { scene: Unsent<Scene> | null; party: Unsent<PartySection> | null };
  /** The owner's. A guest has their own. */
  halfTyped: HalfTyped;
  media: OwnMedia[];
  /** The ids of items that were deleted or dropped here, until the server has heard of it. */
  removals: string[];
  onePhone: OnePhone;
  /** The phone's clock proved wrong when a signature had already fixed the report's times. */
  clockWasWrong?: true;
  ending: Ending | null;
  /** Why the server would not take the work. None of it is sent again until the driver acts. */
  refusal: FailureCode | null;
  news: News[];
  /** What this driver last confirmed, to show them what has changed since. */
  confirmed: ReportContent | null;
}

export type Change = (document: ReportDocument) => ReportDocument;

export function newDocument(id: string, server: ServerCopy, writerId: string): ReportDocument {
  const { invite } = server.kind === 'none' ? server.draft : server.report;
  return {
    id,
    server,
    joinCode: invite?.code ?? null,
    writerId,
    seq: 0,
    unsent: { scene: null, party: null },
    halfTyped: {},
    media: [],
    removals: [],
    onePhone: { stage: 'off' },
    ending: null,
    refusal: null,
    news: [],
    confirmed: null,
  };
}

/** The server's last answer, if that still stands. */
export function heldReport({ server }: ReportDocument): ReportView | null {
  return server.kind === 'held' ? server.report : null;
}

/** The role of the account on this phone, whoever is holding it. */
export function ownerRole({ server }: ReportDocument): Role {
  return server.kind === 'none' ? 'A' : server.report.myRole;
}

export function isSignedOutDraft({ server }: ReportDocument): boolean {
  return server.kind === 'none' && server.draft.isSignedOut;
}

export function guestOf({ onePhone }: ReportDocument): Guest | null {
  return 'guest' in onePhone ? onePhone.guest : null;
}

export function isLent({ onePhone }: ReportDocument): boolean {
  return onePhone.stage === 'with_guest';
}

/** Of whoever is holding the phone. */
export function halfTypedOf({ onePhone, halfTyped }: ReportDocument): HalfTyped {
  return onePhone.stage === 'with_guest' ? onePhone.guest.halfTyped : halfTyped;
}
