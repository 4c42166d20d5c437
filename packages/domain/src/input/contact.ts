import type { Parsed } from './parsed.ts';
import { compactCode, plainCharacters } from './text.ts';

/** A Turkish number in any usual spelling, or a foreign one with its country code, as `+…`. */
export function parsePhone(typed: string): Parsed<string, 'phone'> {
  const number = compactCode(typed).replace(/[()]/g, '').replace(/^00/, '+');
  const turkish = /^(?:\+?90)?0?([2-58]\d{9})$/.exec(number);
  if (turkish) return { ok: true, value: `+90${turkish[1]}` };
  if (/^\+(?!90)[1-9]\d{6,14}$/.test(number)) return { ok: true, value: number };
  return { ok: false, reason: 'phone' };
}

/** `+905321234567` as `0532 123 45 67`. A foreign number stays as it is. */
export function formatPhone(phone: string): string {
  return phone.replace(/^\+90(\d{3})(\d{3})(\d{2})(\d{2})$/, '0$1 $2 $3 $4');
}

const LONGEST_EMAIL = 254;
const EMAIL = /^[\w%+'-]+(\.[\w%+'-]+)*@([a-z\d-]+\.)+[a-z]{2,}$/;

export function parseEmail(typed: string): Parsed<string, 'email'> {
  // A Turkish keyboard capitalises a leading i as İ.
  const value = plainCharacters(typed).trim().replaceAll('İ', 'i').toLowerCase();
  return value.length <= LONGEST_EMAIL && EMAIL.test(value)
    ? { ok: true, value }
    : { ok: false, reason: 'email' };
}
