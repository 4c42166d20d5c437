import { compactCode } from './text.ts';

const CHASSIS_LENGTH = 17;

export type ChassisFault = 'length' | 'letter_i' | 'letter_o' | 'letter_q' | 'characters';

/** `doubted`: the maker's region requires a check digit, and this one does not match. */
type ParsedChassis =
  { ok: true; value: string; doubted: boolean } | { ok: false; reason: ChassisFault };

const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHARACTERS_BY_VALUE = [
  '0',
  '1AJ',
  '2BKS',
  '3CLT',
  '4DMU',
  '5ENV',
  '6FW',
  '7GPX',
  '8HY',
  '9RZ',
];
const NORTH_AMERICA_OR_CHINA = /^[1-5L]/;

export function parseChassis(typed: string): ParsedChassis {
  const value = compactCode(typed);
  if (value.length !== CHASSIS_LENGTH) return { ok: false, reason: 'length' };
  if (value.includes('I')) return { ok: false, reason: 'letter_i' };
  if (value.includes('O')) return { ok: false, reason: 'letter_o' };
  if (value.includes('Q')) return { ok: false, reason: 'letter_q' };
  if (!/^[A-Z\d]+$/.test(value)) return { ok: false, reason: 'characters' };

  const matches = value.charAt(8) === checkDigit(value);
  return { ok: true, value, doubted: !matches && NORTH_AMERICA_OR_CHINA.test(value) };
}

function checkDigit(chassis: string): string {
  const sum = POSITION_WEIGHTS.reduce((total, weight, position) => {
    const character = chassis.charAt(position);
    return total + weight * CHARACTERS_BY_VALUE.findIndex((group) => group.includes(character));
  }, 0);
  return '0123456789X'.charAt(sum % 11);
}
