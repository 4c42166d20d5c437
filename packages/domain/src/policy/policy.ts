import { HOUR, type Day, type Instant } from '../time.ts';

export const POLICIES_FRESH_FOR = 12 * HOUR;

export const BRANCHES = ['traffic', 'comprehensive', 'home', 'health', 'other'] as const;
export type Branch = (typeof BRANCHES)[number];

export interface InsuredVehicle {
  plate: string;
  chassisNo: string | null;
  make: string;
  model: string;
  year: number;
}

/** A policy as its insurer knows it. */
export interface InsurerPolicy {
  id: string;
  insurerCode: string;
  insurerName: string;
  policyNo: string;
  holderName: string;
  branch: Branch;
  startDate: Day;
  endDate: Day;
  premiumKurus: number;
  vehicle: InsuredVehicle | null;
  coverages: { name: string; limitKurus: number }[];
}

export interface Policy extends InsurerPolicy {
  remindRenewal: boolean;
}

export interface PolicyList {
  policies: Policy[];
  fetchedAt: Instant;
  /** The insurer could not be reached, so these are the policies as of `fetchedAt`. */
  refreshFailed: boolean;
}
