import type {
  DamageRecord,
  DamageSubject,
  InsurerPolicy,
  MediaKind,
  PhonesByRole,
} from '@tutanak/domain';
import type { InsurerReport } from './insurer-report.ts';

export interface Submission {
  report: InsurerReport;
  pdf: Buffer;
  files: { id: string; kind: MediaKind; path: string }[];
}

export type SubmissionAnswer =
  | { kind: 'received'; insurerRef: string; phones?: PhonesByRole }
  | { kind: 'refused'; reason: string };

/** Each call throws when the insurer is slow, down or answers nonsense. */
export interface InsurerClient {
  fetchPolicies(nationalId: string): Promise<InsurerPolicy[]>;
  submitReport(submission: Submission): Promise<SubmissionAnswer>;
  fetchDamage(subject: DamageSubject): Promise<DamageRecord>;
}
