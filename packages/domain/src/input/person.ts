import type { Parsed } from './parsed.ts';
import { compactCode, parseLine } from './text.ts';

const MAX_NAME_LENGTH = 100;

export function parseFullName(typed: string): Parsed<string, 'full_name' | 'too_long'> {
  const name = parseLine(typed, MAX_NAME_LENGTH);
  if (name.ok && !/\p{L}.*\p{L}/u.test(name.value)) return { ok: false, reason: 'full_name' };
  return name;
}

export function parsePassportNo(typed: string): Parsed<string, 'passport'> {
  const value = compactCode(typed);
  return /^[A-Z\d]{5,20}$/.test(value) ? { ok: true, value } : { ok: false, reason: 'passport' };
}
