import type { VehicleKind } from '../policy/vehicle-kind.ts';
import type { Language } from '../wording.ts';
import type { Circumstance, ScenarioAnswer } from './circumstances.ts';
import type { CarPlacement, ScenarioChoice } from './placement.ts';

export const ROLES = ['A', 'B'] as const;
export type Role = (typeof ROLES)[number];

export function otherRole(role: Role): Role {
  return role === 'A' ? 'B' : 'A';
}

export const DAMAGE_ZONES = ['front', 'rear', 'left', 'right', 'roof'] as const;
export type DamageZone = (typeof DAMAGE_ZONES)[number];

export const IMPACT_POINTS = [
  'front_left',
  'front',
  'front_right',
  'left',
  'roof',
  'right',
  'rear_left',
  'rear',
  'rear_right',
] as const;
export type ImpactPoint = (typeof IMPACT_POINTS)[number];

export const MAX_WITNESSES = 3;
export const WITNESS_LIMITS = { name: 80, phone: 30, address: 200 } as const;

/** Free text throughout: half of a passer-by's number is better than none. */
export type Witness = Record<keyof typeof WITNESS_LIMITS, string>;

// In these two, and in the section, a text that has not been given is the empty string.
export interface DriverDetails {
  licenceNo: string;
  licenceClass: string;
  licenceDate: string;
  licencePlace: string;
  phone: string;
  email: string;
  address: string;
}

export const BLANK_DRIVER: DriverDetails = {
  licenceNo: '',
  licenceClass: '',
  licenceDate: '',
  licencePlace: '',
  phone: '',
  email: '',
  address: '',
};

export interface VehicleDetails {
  plate: string;
  foreignPlate: boolean;
  plateCountry: string;
  greenCardNo: string;
  make: string;
  model: string;
  chassisNo: string;
  vehicleUse: string;
  /** Null until the insurer or the driver has said. It is then drawn as a car. */
  vehicleKind: VehicleKind | null;
  trailerPlate: string;
  /** Empty for an insurer that was typed by name. */
  insurerCode: string;
  insurerName: string;
  policyNo: string;
  policyholder: string;
  agencyNo: string;
  policyStart: string;
  policyEnd: string;
}

export const BLANK_VEHICLE: VehicleDetails = {
  plate: '',
  foreignPlate: false,
  plateCountry: '',
  greenCardNo: '',
  make: '',
  model: '',
  chassisNo: '',
  vehicleUse: '',
  vehicleKind: null,
  trailerPlate: '',
  insurerCode: '',
  insurerName: '',
  policyNo: '',
  policyholder: '',
  agencyNo: '',
  policyStart: '',
  policyEnd: '',
};

/** The section that each driver writes about themselves. */
export interface PartySection extends DriverDetails, VehicleDetails {
  witnesses: Witness[];
  scenario: ScenarioChoice | null;
  scenarioAnswer: ScenarioAnswer | null;
  /** Those of the section's ticks and damage that the scenario put there. The rest are the driver's own. */
  drafted: {
    circumstances: Circumstance[];
    damageZones: DamageZone[];
    impactPoint: ImpactPoint | null;
  };
  circumstances: Circumstance[];
  /** The driver's own words. `draftedStatement` gives the scenario's. */
  statement: string;
  /** The language that the driver used the app in. */
  language: Language | null;
  speedKmh: string;
  brakeMarkMetres: string;
  damageZones: DamageZone[];
  impactPoint: ImpactPoint | null;
  car: CarPlacement | null;
  /** For a driver's own record: as much as they know of the other plates and drivers. */
  otherPlate: string;
}

export const BLANK_SECTION: PartySection = {
  ...BLANK_DRIVER,
  ...BLANK_VEHICLE,
  witnesses: [],
  scenario: null,
  scenarioAnswer: null,
  drafted: { circumstances: [], damageZones: [], impactPoint: null },
  language: null,
  circumstances: [],
  statement: '',
  speedKmh: '',
  brakeMarkMetres: '',
  damageZones: [],
  impactPoint: null,
  car: null,
  otherPlate: '',
};

export function driverDetailsOf(section: PartySection): DriverDetails {
  return partOf(section, BLANK_DRIVER);
}

export function vehicleDetailsOf(section: PartySection): VehicleDetails {
  return partOf(section, BLANK_VEHICLE);
}

function partOf<Part extends object>(whole: Part, blank: Part): Part {
  return Object.fromEntries(Object.entries(whole).filter(([field]) => field in blank)) as Part;
}
