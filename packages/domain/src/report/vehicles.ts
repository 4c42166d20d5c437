import { pick } from '../json.ts';
import type { InsuredVehicle, InsurerPolicy } from '../policy/policy.ts';
import type { Day } from '../time.ts';
import { parsePartyField, type PartyField } from './party-fields.ts';
import { BLANK_VEHICLE, type VehicleDetails } from './party.ts';

/** A date that was not given never counts against the policy. */
export function coversDay({ policyStart, policyEnd }: VehicleDetails, day: Day): boolean {
  return policyStart <= day && (policyEnd === '' || day <= policyEnd);
}

/** The vehicles that a driver can pick for an accident on `day`, last used first. */
export function vehicleChoices(
  policies: InsurerPolicy[],
  remembered: VehicleDetails[],
  day: Day,
): VehicleDetails[] {
  const insured = policies
    .flatMap((policy) => (policy.vehicle ? [detailsFromPolicy(policy, policy.vehicle)] : []))
    .sort((one, other) => other.policyEnd.localeCompare(one.policyEnd));
  const plates = new Set([...remembered, ...insured].map(({ plate }) => plate));
  plates.delete('');

  return Array.from(plates).flatMap((plate) => {
    const records = [...insured, ...remembered].filter((vehicle) => vehicle.plate === plate);
    const withPolicy = records.filter(({ insurerName }) => insurerName !== '');
    return (
      withPolicy.find((vehicle) => coversDay(vehicle, day)) ?? withPolicy[0] ?? records.slice(0, 1)
    );
  });
}

// Folded away on the form, so nobody would notice that they had stayed behind.
const OF_THE_CAR = ['chassisNo', 'vehicleUse', 'vehicleKind', 'trailerPlate'] as const;
const OF_THE_POLICY = ['policyholder', 'agencyNo', 'policyStart', 'policyEnd'] as const;

/**
 * What else changes when a plate or policy number is typed. What came with a known car or policy
 * goes with its number, and comes back with it. What the driver typed stays.
 */
export function followNumber(
  section: VehicleDetails,
  field: 'plate' | 'policyNo',
  value: string,
  known: VehicleDetails[],
): Partial<VehicleDetails> {
  const withNumber = (number: string): VehicleDetails =>
    known.find((vehicle) => number !== '' && vehicle[field] === number) ?? BLANK_VEHICLE;
  const [before, after] = [withNumber(section[field]), withNumber(value)];
  const followers = field === 'plate' ? OF_THE_CAR : OF_THE_POLICY;
  return pick(
    after,
    followers.filter((key) => section[key] === before[key]),
  );
}

export type TrafficPolicy = Pick<
  InsurerPolicy,
  'insurerCode' | 'insurerName' | 'policyNo' | 'startDate' | 'endDate'
>;

export type VehicleLookup =
  { kind: 'found' | 'no_cover'; vehicle: VehicleDetails } | { kind: 'no_match' | 'not_offered' };

export function detailsOf(
  vehicle: Omit<InsuredVehicle, 'year'>,
  policy: TrafficPolicy | null,
): VehicleDetails {
  const identified = {
    ...BLANK_VEHICLE,
    plate: asIfTyped('plate', vehicle.plate),
    make: asIfTyped('make', vehicle.make),
    model: asIfTyped('model', vehicle.model),
    vehicleKind: vehicle.kind ?? null,
    chassisNo: asIfTyped('chassisNo', vehicle.chassisNo ?? ''),
  };
  if (!policy) return identified;
  return {
    ...identified,
    insurerCode: asIfTyped('insurerCode', policy.insurerCode),
    insurerName: asIfTyped('insurerName', policy.insurerName),
    policyNo: asIfTyped('policyNo', policy.policyNo),
    policyStart: policy.startDate,
    policyEnd: policy.endDate,
  };
}

/** A report names the traffic policy. Any other branch only tells which vehicle it is. */
function detailsFromPolicy(policy: InsurerPolicy, vehicle: InsuredVehicle): VehicleDetails {
  if (policy.branch !== 'traffic') return detailsOf(vehicle, null);
  return {
    ...detailsOf(vehicle, policy),
    policyholder: asIfTyped('policyholder', policy.holderName),
  };
}

/** A value that a report would refuse, such as an old short chassis number, is left out. */
function asIfTyped(field: PartyField, text: string): string {
  const parsed = parsePartyField(field, text, { foreignPlate: false });
  return parsed.ok ? parsed.value : '';
}
