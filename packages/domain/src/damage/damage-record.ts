import type { Branch } from '../policy/policy.ts';
import type { Day } from '../time.ts';

export interface DamageSubject {
  inputType: 'plate' | 'chassis';
  inputValue: string;
}

export interface DamageEvent {
  date: Day;
  /** Null when the insurer reported no amount, which is not the same as zero. */
  amountKurus: number | null;
  type: string;
  heavyDamage: boolean;
}

export interface CoverPeriod {
  insurerCode: string;
  branch: Branch;
  from: Day;
  to: Day;
}

/** As much as the insurer says of which vehicle a record is about. */
export interface RecordedVehicle {
  make?: string;
  model?: string;
  year?: number;
  chassisNo?: string;
}

export interface DamageRecord {
  /** Only in the insurer's answer. A query keeps the vehicle's name, and not its chassis number. */
  vehicle?: RecordedVehicle;
  events: DamageEvent[];
  replacedParts: string[];
  insuranceHistory: CoverPeriod[];
}
