import { HOUR, type Day, type Instant } from '../time.ts';
import type { VehicleKind } from './vehicle-kind.ts';

export const POLICIES_FRESH_FOR = 12 * HOUR;

export const BRANCHES = ['traffic', 'comprehensive', 'home', 'health', 'other'] as const;
export type Branch = (typeof BRANCHES)[number];

export interface InsuredVehicle {
  plate: string;
  chassisNo: string | null;
  make: string;
  model: string;
  year: number;
  kind?: VehicleKind;
}

/** How to reach an insurer. It need give neither number. */
export interface InsurerPhones {
  claimsPhone?: string;
  towPhone?: string;
}

/** A policy as its insurer knows it. */
export interface InsurerPolicy extends InsurerPhones {
  id: string;
  insurerCode: string;
  insurerName: string;
  policyNo: string;
  holderName: string;
  branch: Branch;
  startDate: Day;
  endDate: Day;
  /** Null, like a coverage's limit, when the insurer gave no amount in lira. */
  premiumKurus: number | null;
  vehicle: InsuredVehicle | null;
  renewalUrl?: string;
  coverages: { name: string; limitKurus: number | null }[];
}

export interface Policy extends InsurerPolicy {
  remindRenewal: boolean;
  /** When the reminder is or was due. Null if it is off, or if the policy ends too soon for one. */
  remindAt: Instant | null;
}

export interface PolicyList {
  policies: Policy[];
  fetchedAt: Instant;
  /** The insurer gave no usable answer, so these are the policies as of `fetchedAt`. */
  refreshFailed: boolean;
  /** A policy or an amount in the insurer's answer could not be read, and is left out. */
  incomplete?: true;
}

export interface ReminderChoice {
  policyId: string;
  remindRenewal: boolean;
}
