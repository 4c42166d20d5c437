import { parseChassis } from '../input/chassis.ts';
import { formatPhone, parseEmail, parsePhone } from '../input/contact.ts';
import { parseDay } from '../input/day.ts';
import type { Parsed } from '../input/parsed.ts';
import { formatPlate, parseForeignPlate, parsePlate } from '../input/plate.ts';
import {
  compactCode,
  hasOnlyLatinLetters,
  parseLine,
  parseParagraphs,
  parseWholeNumber,
  plainCharacters,
} from '../input/text.ts';
import { formatDay, type Day } from '../time.ts';
import type { PartySection, VehicleDetails } from './party.ts';
import { MAX_ADDRESS_LENGTH } from './scene.ts';

export const MAX_STATEMENT_LENGTH = 1000;
export const MAX_OTHER_VEHICLES_LENGTH = 120;

// prettier-ignore
export const LICENCE_CLASSES = [
  'M', 'A1', 'A2', 'A', 'B1', 'B', 'BE', 'C1', 'C1E', 'C', 'CE', 'D1', 'D1E', 'D', 'DE', 'F', 'G',
];

function parseLicenceClass(typed: string): Parsed<string, 'licence_class'> {
  const value = compactCode(typed);
  return LICENCE_CLASSES.includes(value)
    ? { ok: true, value }
    : { ok: false, reason: 'licence_class' };
}

function parseReference(typed: string): Parsed<string, 'too_long'> {
  return parseLine(
    plainCharacters(typed)
      .replace(/[\s\p{Cc}]/gu, '')
      .toUpperCase(),
    30,
  );
}

/** Whole or partial plates, perhaps with a name, between commas. */
function parseOtherVehicles(typed: string): Parsed<string, 'too_long'> {
  const parts = typed.split(',').map((part) => (/^\s*\d/.test(part) ? part.toUpperCase() : part));
  return parseLine(parts.join(','), MAX_OTHER_VEHICLES_LENGTH);
}

/** A trailer may be foreign behind a Turkish lorry. */
function parseAnyPlate(typed: string): Parsed<string, 'foreign_plate'> {
  const turkish = parsePlate(typed);
  return turkish.ok ? turkish : parseForeignPlate(typed);
}

/** The rule of each typed field of a section, for the form and the server alike. */
const PARSERS = {
  licenceNo: parseReference,
  licenceClass: parseLicenceClass,
  licenceDate: parseDay,
  licencePlace: (typed) => parseLine(typed, 60),
  phone: parsePhone,
  email: parseEmail,
  address: (typed) => parseLine(typed, MAX_ADDRESS_LENGTH),
  plate: parsePlate,
  plateCountry: (typed) => parseLine(typed, 40),
  greenCardNo: parseReference,
  make: (typed) => parseLine(typed, 40),
  model: (typed) => parseLine(typed, 80),
  chassisNo: parseChassis,
  vehicleUse: (typed) => parseLine(typed, 40),
  trailerPlate: parseAnyPlate,
  insurerCode: parseReference,
  insurerName: (typed) => parseLine(typed, 100),
  policyNo: parseReference,
  policyholder: (typed) => parseLine(typed, 150),
  agencyNo: parseReference,
  policyStart: parseDay,
  policyEnd: parseDay,
  statement: (typed) => parseParagraphs(typed, MAX_STATEMENT_LENGTH),
  speedKmh: (typed) => parseWholeNumber(typed, 300),
  brakeMarkMetres: (typed) => parseWholeNumber(typed, 300),
  otherPlate: parseOtherVehicles,
} satisfies Partial<Record<keyof PartySection, (typed: string) => Parsed<string, string>>>;

export type PartyField = keyof typeof PARSERS;
export const PARTY_FIELDS = Object.keys(PARSERS) as PartyField[];

type ParsedField = ReturnType<(typeof PARSERS)[PartyField] | typeof parseForeignPlate>;
type Mistake = Extract<ParsedField, { ok: false }>['reason'];

type PlateOrigin = Pick<VehicleDetails, 'foreignPlate'>;

/** Any field may be left empty here. `missingDetails` says which ones a report cannot do without. */
export function parsePartyField(
  field: PartyField,
  typed: string,
  { foreignPlate }: PlateOrigin,
): Parsed<string, Mistake> {
  if (typed.trim() === '') return { ok: true, value: '' };
  if (field === 'plate' && foreignPlate) return parseForeignPlate(typed);
  return PARSERS[field](typed);
}

/** What is wrong with a value that parses. The first release took such values, so a stored one is not refused. */
export function implausibility(
  field: PartyField,
  value: string,
  today: Day,
): 'too_short' | 'latin' | 'future' | null {
  if (value === '') return null;
  if (field === 'licenceDate' && value > today) return 'future';
  if ((field === 'plate' || field === 'trailerPlate') && !hasOnlyLatinLetters(value))
    return 'latin';
  const isNumber = ['licenceNo', 'policyNo', 'greenCardNo'].includes(field);
  return isNumber && value.replace(/[^\p{L}\d]/gu, '').length < 3 ? 'too_short' : null;
}

/** Both checks, for text that is being typed. */
export function parseTypedField(
  field: PartyField,
  typed: string,
  { foreignPlate, today }: PlateOrigin & { today: Day },
): Parsed<string, Mistake | 'too_short' | 'latin' | 'future'> {
  const parsed = parsePartyField(field, typed, { foreignPlate });
  const reason = parsed.ok && implausibility(field, parsed.value, today);
  return reason ? { ok: false, reason } : parsed;
}

const FORMATTERS: Partial<Record<PartyField, (value: string) => string>> = {
  licenceDate: formatDay,
  phone: formatPhone,
  plate: formatPlate,
  trailerPlate: formatPlate,
  policyStart: formatDay,
  policyEnd: formatDay,
};

/** A stored value as people write it. It parses back to the same value. */
export function formatPartyField(field: PartyField, value: string): string {
  return FORMATTERS[field]?.(value) ?? value;
}

export const LICENCE_FIELDS = ['licenceNo', 'licenceClass', 'licenceDate'] as const;

/** A photo of the registration certificate stands in for the insurer and the policy number. */
export function requiredDetails(
  { foreignPlate }: PlateOrigin,
  hasCertificate: boolean,
): PartyField[] {
  const always: PartyField[] = [...LICENCE_FIELDS, 'plate', 'make', 'model'];
  if (foreignPlate) return [...always, 'plateCountry', 'insurerName', 'greenCardNo'];
  return hasCertificate ? always : [...always, 'insurerName', 'policyNo'];
}

export function missingDetails(section: PartySection, hasCertificate: boolean): PartyField[] {
  return requiredDetails(section, hasCertificate).filter((field) => section[field] === '');
}
