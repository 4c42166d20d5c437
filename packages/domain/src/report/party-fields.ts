import { parseChassis } from '../input/chassis.ts';
import { formatPhone, parseEmail, parsePhone } from '../input/contact.ts';
import { parseDay } from '../input/day.ts';
import type { Parsed } from '../input/parsed.ts';
import { formatPlate, parseForeignPlate, parsePlate } from '../input/plate.ts';
import { compactCode, parseLine, parseParagraphs, parseWholeNumber } from '../input/text.ts';
import { formatDay } from '../time.ts';
import type { PartySection, VehicleDetails } from './party.ts';
import { MAX_ADDRESS_LENGTH } from './scene.ts';

export const MAX_STATEMENT_LENGTH = 1000;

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
  return parseLine(typed.replace(/[\s\p{Cc}]/gu, '').toUpperCase(), 30);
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
  // A trailer may be foreign behind a Turkish lorry.
  trailerPlate: parseForeignPlate,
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
  otherPlate: (typed) => parseLine(typed.toUpperCase(), 80),
} satisfies Partial<Record<keyof PartySection, (typed: string) => Parsed<string, string>>>;

export type PartyField = keyof typeof PARSERS;
export const PARTY_FIELDS = Object.keys(PARSERS) as PartyField[];

type ParsedField = ReturnType<(typeof PARSERS)[PartyField] | typeof parseForeignPlate>;
type FieldFault = Extract<ParsedField, { ok: false }>['reason'];

type Registration = Pick<VehicleDetails, 'foreignPlate'>;

/** Any field may be left empty here. `missingDetails` says which ones a report cannot do without. */
export function parsePartyField(
  field: PartyField,
  typed: string,
  { foreignPlate }: Registration,
): Parsed<string, FieldFault> {
  if (typed.trim() === '') return { ok: true, value: '' };
  if (field === 'plate' && foreignPlate) return parseForeignPlate(typed);
  return PARSERS[field](typed);
}

const FORMATTERS: Partial<Record<PartyField, (value: string) => string>> = {
  licenceDate: formatDay,
  phone: formatPhone,
  plate: formatPlate,
  policyStart: formatDay,
  policyEnd: formatDay,
};

/** A stored value as people write it. It parses back to the same value. */
export function formatPartyField(field: PartyField, value: string): string {
  return FORMATTERS[field]?.(value) ?? value;
}

export const LICENCE_FIELDS = ['licenceNo', 'licenceClass', 'licenceDate'] as const;

export function requiredDetails({ foreignPlate }: Registration): PartyField[] {
  const cover: PartyField[] = foreignPlate ? ['plateCountry', 'greenCardNo'] : ['policyNo'];
  return [...LICENCE_FIELDS, 'plate', 'make', 'model', 'insurerName', ...cover];
}

export function missingDetails(section: PartySection): PartyField[] {
  return requiredDetails(section).filter((field) => section[field] === '');
}
