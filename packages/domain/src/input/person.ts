import type { Parsed } from './parsed.ts';
import { compactCode, hasOnlyLatinLetters, looseLetters, parseLine } from './text.ts';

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

/** Whether two spellings name the same person, with case, accents and middle names aside. */
export function isSameName(one: string, other: string): boolean {
  const namesIn = (name: string): string[] => looseLetters(name).match(/\p{L}+/gu) ?? [];
  const first = namesIn(one);
  const second = namesIn(other);
  const shareGivenName = first.slice(0, -1).some((name) => second.slice(0, -1).includes(name));
  return shareGivenName && first.at(-1) === second.at(-1);
}

/** As on an identity card or a passport, in Latin letters. */
export function parseTypedName(typed: string): Parsed<string, 'full_name' | 'too_long' | 'latin'> {
  const name = parseFullName(typed);
  if (!name.ok) return name;
  if (!hasOnlyLatinLetters(name.value)) return { ok: false, reason: 'latin' };
  return name;
}
