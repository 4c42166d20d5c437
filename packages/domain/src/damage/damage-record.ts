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

export interface DamageRecord {
  events: DamageEvent[];
  replacedParts: string[];
  insuranceHistory: CoverPeriod[];
}
