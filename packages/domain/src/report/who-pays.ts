import type { InsurerPolicy, PolicyList } from '../policy/policy.ts';
import type { Day } from '../time.ts';
import type { FaultShare } from './report.ts';

/** A driver's list holds only their own policies, so nothing is known of a borrowed car's kasko. */
export type Kasko = 'has' | 'none' | 'unknown';

const REST_FALLS_TO = { has: 'kasko', none: 'you', unknown: 'kasko_if_any' } as const;
type RestPayer = (typeof REST_FALLS_TO)[Kasko];

/** The other driver's traffic insurer pays that driver's share of the damage. No car's own ever does. */
export function whoPays(
  otherDriversShare: FaultShare,
  kasko: Kasko,
): 'other_insurer' | RestPayer | `half_and_${RestPayer}` {
  if (otherDriversShare === 100) return 'other_insurer';
  return otherDriversShare === 50 ? `half_and_${REST_FALLS_TO[kasko]}` : REST_FALLS_TO[kasko];
}

export interface VehicleCover {
  traffic: InsurerPolicy | undefined;
  comprehensive: InsurerPolicy | undefined;
  kasko: Kasko;
}

export function coverOfVehicle(
  list: PolicyList | undefined,
  plate: string,
  day: Day,
): VehicleCover {
  const inForce = (list?.policies ?? []).filter(
    ({ vehicle, startDate, endDate }) =>
      vehicle?.plate === plate && startDate <= day && day <= endDate,
  );
  const traffic = inForce.find(({ branch }) => branch === 'traffic');
  const comprehensive = inForce.find(({ branch }) => branch === 'comprehensive');
  if (comprehensive) return { traffic, comprehensive, kasko: 'has' };
  return { traffic, comprehensive, kasko: traffic && !list?.incomplete ? 'none' : 'unknown' };
}
