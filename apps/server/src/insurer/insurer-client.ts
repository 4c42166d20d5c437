import type {
  DamageRecord,
  DamageSubject,
  Instant,
  InsurerPolicy,
  MediaItem,
  Party,
  Scene,
} from '@tutanak/domain';

export interface Submission {
  /** Also the idempotency key: the insurer records a report once, however often it is sent. */
  reportId: string;
  fingerprint: string;
  scene: Scene;
  /** `nationalId` is null for a driver whose account was erased before delivery. */
  parties: (Party & { nationalId: string | null })[];
  pdf: Buffer;
  media: (MediaItem & { path: string })[];
}

export type SubmissionAnswer =
  | { kind: 'received'; insurerRef: string; receivedAt: Instant }
  | { kind: 'refused'; reason: string };

/** Each call throws when the insurer is slow, down or answers nonsense. */
export interface InsurerClient {
  fetchPolicies(nationalId: string): Promise<InsurerPolicy[]>;
  submitReport(submission: Submission): Promise<SubmissionAnswer>;
  fetchDamage(subject: DamageSubject): Promise<DamageRecord>;
}
