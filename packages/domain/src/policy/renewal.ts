import { addDays, daysBetween, type Day } from '../time.ts';
import { BRANCHES, type InsuredVehicle, type InsurerPolicy, type Policy } from './policy.ts';

export const RENEWAL_NOTICE_DAYS = 30;

/** After this long with no policy of any branch, a vehicle is taken to have been sold. */
const PRESUMED_SOLD_AFTER_DAYS = 90;

/**
 * A `renewed` policy is still in force, and another takes over when it ends. A `lapsed` one has
 * expired and left its vehicle without the compulsory traffic insurance.
 */
export type PolicyStatus = 'upcoming' | 'in_force' | 'due_soon' | 'renewed' | 'lapsed' | 'expired';

/** `today` is the day in Istanbul. Zero is the policy's last day. */
export function daysLeft({ endDate }: InsurerPolicy, today: Day): number {
  return daysBetween(today, endDate);
}

export function policyStatus(
  policy: InsurerPolicy,
  policies: InsurerPolicy[],
  today: Day,
): PolicyStatus {
  const left = daysLeft(policy, today);
  if (left < 0) return leavesVehicleUninsured(policy, policies, today) ? 'lapsed' : 'expired';
  if (today < policy.startDate) return 'upcoming';
  if (renewalOf(policy, policies)) return 'renewed';
  return left <= RENEWAL_NOTICE_DAYS ? 'due_soon' : 'in_force';
}

function leavesVehicleUninsured(
  expired: InsurerPolicy,
  policies: InsurerPolicy[],
  today: Day,
): boolean {
  const { branch, endDate, vehicle } = expired;
  if (branch !== 'traffic' || !vehicle) return false;

  // A plate that has moved to another car counts too, since its first car is then gone.
  const begun = policies
    .filter((other) => other.startDate <= today)
    .filter(
      (other) => isSameVehicle(vehicle, other.vehicle) || vehicle.plate === other.vehicle?.plate,
    );
  if (begun.some((other) => other.branch === 'traffic' && other.endDate > endDate)) return false;
  return begun.some((other) => daysBetween(other.endDate, today) <= PRESUMED_SOLD_AFTER_DAYS);
}

/** The one that ends first comes first. */
export function policiesWithStatus(
  status: PolicyStatus,
  policies: InsurerPolicy[],
  today: Day,
): InsurerPolicy[] {
  return policies
    .filter((policy) => policyStatus(policy, policies, today) === status)
    .sort(byEndDate);
}

/** A list for each branch: the lapsed, the next to end, and then the expired, the latest first. */
export function policiesByBranch(policies: Policy[], today: Day): Policy[][] {
  return BRANCHES.map((branch) => {
    const ofBranch = policies.filter((policy) => policy.branch === branch).sort(byEndDate);
    const expired = ofBranch.filter(
      (policy) => policyStatus(policy, policies, today) === 'expired',
    );
    return [...ofBranch.filter((policy) => !expired.includes(policy)), ...expired.reverse()];
  });
}

function byEndDate(one: InsurerPolicy, other: InsurerPolicy): number {
  return daysBetween(other.endDate, one.endDate);
}

/** The policy that carries this one's cover on without a gap. */
export function renewalOf(
  policy: InsurerPolicy,
  policies: InsurerPolicy[],
): InsurerPolicy | undefined {
  const { branch, endDate, vehicle } = policy;
  const dayAfter = addDays(endDate, 1);
  const sameBranch = policies.filter((other) => other.branch === branch);
  const following = sameBranch.filter(
    (other) => other.startDate <= dayAfter && other.endDate > endDate,
  );
  if (vehicle) return following.find((other) => isSameVehicle(vehicle, other.vehicle));

  // A record does not say which home or person it insures, so only the dates can tell. Of two
  // that end together, neither counts as renewed until both are.
  const takingOver = following.filter((other) => other.startDate >= endDate);
  const endingTogether = sameBranch.filter((other) => other.endDate === endDate);
  return takingOver.length >= endingTogether.length ? takingOver[0] : undefined;
}

/** A plate can move to another car, so the chassis number decides where both are known. */
function isSameVehicle(one: InsuredVehicle, other: InsuredVehicle | null): boolean {
  if (one.chassisNo && other?.chassisNo) return one.chassisNo === other.chassisNo;
  return one.plate === other?.plate;
}
