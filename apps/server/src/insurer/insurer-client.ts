import type {
  DamageRecord,
  DamageSubject,
  Day,
  InsuredVehicle,
  MediaKind,
  PhonesByRole,
  Registration,
  TrafficPolicy,
} from '@tutanak/domain';
import type { InsurerReport } from './insurer-report.ts';
import type { PolicyAnswer } from './lookup-replies.ts';

export interface Submission {
  report: InsurerReport;
  pdf: Buffer;
  files: { id: string; kind: MediaKind; path: string }[];
}

export type SubmissionAnswer =
  | { kind: 'received'; insurerRef: string; phones?: PhonesByRole }
  | { kind: 'refused'; reason: string };

export interface VehicleAnswer {
  /** Null when no vehicle has that plate and that owner. */
  vehicle: Omit<InsuredVehicle, 'plate' | 'year'> | null;
  /** Null is the insurer's word that it had no traffic cover on that day. */
  trafficPolicy: TrafficPolicy | null;
}

/** Each call throws when the insurer is slow, down or answers nonsense. */
export interface InsurerClient {
  fetchPolicies(nationalId: string): Promise<PolicyAnswer>;
  submitReport(submission: Submission): Promise<SubmissionAnswer>;
  fetchDamage(subject: DamageSubject): Promise<DamageRecord>;
  fetchVehicle(registration: Registration, day: Day): Promise<VehicleAnswer | 'not_offered'>;
}
