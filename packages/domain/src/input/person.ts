import type { Parsed } from './parsed.ts';
import { compactCode, looseLetters, parseLine } from './text.ts';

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
  const [first, second] = [one, other].map(
    (name) => looseLetters(name).match(/\p{L}+/gu) ?? [],
  ) as [string[], string[]];
  const shareGivenName = first.slice(0, -1).some((name) => second.slice(0, -1).includes(name));
  return shareGivenName && first.at(-1) === second.at(-1);
}
