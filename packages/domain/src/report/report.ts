import type { InsurerPhones } from '../policy/policy.ts';
import { HOUR, type Instant } from '../time.ts';
import type { MediaItem } from './media.ts';
import type { PartySection, Role } from './party.ts';
import { describePlace, type Scene } from './scene.ts';
import type { Signing } from './signed-version.ts';
import type { ReportState, TimelineEntry } from './state.ts';

/** A submission undelivered for this long is reported to both drivers and to the operator. */
export const SUBMISSION_OVERDUE_AFTER = HOUR;

export const CONTENT_FORMATS = [1, 2] as const;
export type ContentFormat = (typeof CONTENT_FORMATS)[number];
export const NEWEST_FORMAT: ContentFormat = 2;

export const FAULT_SHARES = [0, 50, 100] as const;
export type FaultShare = (typeof FAULT_SHARES)[number];

export const VERDICT_STATUSES = ['accepted', 'rejected'] as const;

export interface Verdict {
  status: (typeof VERDICT_STATUSES)[number];
  reason: string | null;
  faultShares: Record<Role, FaultShare> | null;
  decidedAt: Instant;
}

/** Each driver's traffic insurer. */
export type PhonesByRole = Partial<Record<Role, InsurerPhones>>;

/** What has become of a report. Only an open one can be changed. */
export type Outcome =
  | { kind: 'open' }
  | { kind: 'withdrawn'; by: Role }
  | { kind: 'submitting'; submittedAt: Instant }
  | { kind: 'submitted'; submittedAt: Instant; insurerRef: string; phones?: PhonesByRole }
  | {
      kind: 'decided';
      submittedAt: Instant;
      /** An insurer that refuses a submission outright gives it no reference. */
      insurerRef: string | null;
      phones?: PhonesByRole;
      verdict: Verdict;
      /** The decisions that this one replaced, oldest first. */
      earlier?: Verdict[];
    };

export interface Party {
  role: Role;
  fullName: string;
  maskedId: string;
  /** False for a driver who was entered on the other's phone. */
  verified: boolean;
  section: PartySection;
  confirmedAt: Instant | null;
}

export interface Invite {
  code: string;
  expiresAt: Instant;
}

/** The rejected report that this one corrects, or the one that its driver left or was removed from. */
export type Origin =
  | { kind: 'correction'; reportId: string }
  | { kind: 'departure'; reportId: string; because?: DepartureReason };

export type DepartureReason = 'left' | 'removed' | 'withdrawn' | 'signed' | 'went_on';

/** What a driver keeps of one who is no longer in the report. */
export interface FormerDriver {
  fullName: string;
  plate: string;
  insurerName: string;
  policyNo: string;
}

export interface Report {
  id: string;
  /** Says what its fingerprint covers. Only an edit moves a report to the newest format. */
  format: ContentFormat;
  state: ReportState;
  /** Rises with each change of content. A confirmation names the revision that was read. */
  revision: number;
  /** Rises with each change of any kind. It is the report's ETag. */
  version: number;
  /** Restores have undone these versions. A phone that holds one sends its own work again. */
  lostVersions: { after: number; before: number }[];
  scene: Scene;
  parties: Party[];
  media: MediaItem[];
  invite: Invite | null;
  signing: Signing | null;
  origin: Origin | null;
  formerDriver: FormerDriver | null;
  outcome: Outcome;
  timeline: TimelineEntry[];
  createdAt: Instant;
  updatedAt: Instant;
}

/** A report as the API answers it to one of its drivers. */
export interface ReportView extends Report {
  myRole: Role;
}

/** One save of a section. The server keeps the highest `seq` that it has had from each writer. */
export interface SectionWrite<Section> {
  writerId: string;
  seq: number;
  value: Section;
}

/** What a phone sends to bring a report into being. */
export interface NewDraft {
  joinCode: string;
  scene: Scene;
  /** For a report that the server has lost, or that is signed. A deletion or a wrong clock does not bar it. */
  again: boolean;
}

export interface ReportSummary extends Pick<
  Report,
  'id' | 'state' | 'version' | 'origin' | 'createdAt'
> {
  occurredAt: Instant;
  place: string;
  isOwnRecord: boolean;
  vehicles: { role: Role; plate: string; foreignPlate: boolean }[];
}

type Summarised = Pick<Report, 'id' | 'state' | 'origin' | 'createdAt' | 'scene'> & {
  parties: { role: Role; section: Pick<PartySection, 'plate' | 'foreignPlate'> }[];
};

export function summarise(report: Summarised): Omit<ReportSummary, 'version'> {
  const { id, state, origin, createdAt, scene, parties } = report;
  const vehicles = parties.map(({ role, section: { plate, foreignPlate } }) => ({
    role,
    plate,
    foreignPlate,
  }));
  const place = describePlace(scene);
  return {
    id,
    state,
    origin,
    createdAt,
    occurredAt: scene.occurredAt,
    place,
    isOwnRecord: scene.aloneBecause !== null && parties.length === 1,
    vehicles,
  };
}

export function partyOf<Entry extends { role: Role }>(
  report: { parties: Entry[] },
  role: Role,
): Entry | undefined {
  return report.parties.find((party) => party.role === role);
}

export function isOpen(report: Pick<Report, 'outcome'>): boolean {
  return report.outcome.kind === 'open';
}

export function hasConfirmed(report: Pick<Report, 'parties'>, role: Role): boolean {
  return Boolean(partyOf(report, role)?.confirmedAt);
}

export function bothConfirmed(report: Pick<Report, 'parties'>): boolean {
  return hasConfirmed(report, 'A') && hasConfirmed(report, 'B');
}

export function insurerRefOf({ outcome }: Pick<Report, 'outcome'>): string | null {
  return 'insurerRef' in outcome ? outcome.insurerRef : null;
}
