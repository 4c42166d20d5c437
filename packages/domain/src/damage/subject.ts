import { parseChassis, type ChassisFault } from '../input/chassis.ts';
import { parsePlate, type PlateMistake } from '../input/plate.ts';
import { compactCode } from '../input/text.ts';
import type { DamageSubject } from './damage-record.ts';

export type ParsedSubject =
  | { ok: true; value: DamageSubject; doubted: boolean }
  | { ok: false; reason: PlateMistake | ChassisFault | 'required' };

const LONGEST_PLATE = 'TR34ABC1234'.length;

/** As `compactCode` leaves it: in capitals, without spaces or dots. */
const LABEL = /^(ARA[CÇ])?(PLAKA(SI)?|[SŞ]AS[IE]|PLATE|CHASSIS|VIN)(NO|NUMARASI|NUMBER)?/;
const PUNCTUATION_AT_ENDS = /^[\p{P}\p{S}]+|[\p{P}\p{S}]+$/gu;

/** The number alone, from text that may be pasted from a listing: `Plaka: 34 ABC 12,`. */
export function pastedNumber(typed: string): string {
  const unlabelled = compactCode(typed).replace(PUNCTUATION_AT_ENDS, '').replace(LABEL, '');
  return unlabelled.slice(unlabelled.indexOf(':') + 1).replace(PUNCTUATION_AT_ENDS, '');
}

/** One field takes both: whatever is too long to be a plate is read as a chassis number. */
export function parseDamageSubject(typed: string): ParsedSubject {
  const number = pastedNumber(typed);
  if (number === '') return { ok: false, reason: 'required' };

  if (number.length <= LONGEST_PLATE) {
    const plate = parsePlate(number);
    if (!plate.ok) return plate;
    return { ok: true, value: { inputType: 'plate', inputValue: plate.value }, doubted: false };
  }
  const chassis = parseChassis(number);
  if (!chassis.ok) return chassis;
  return { ...chassis, value: { inputType: 'chassis', inputValue: chassis.value } };
}
