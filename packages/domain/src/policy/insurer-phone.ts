import { parsePhone } from '../input/contact.ts';
import type { Parsed } from '../input/parsed.ts';
import { compactCode } from '../input/text.ts';

/** A call centre may also have a nationwide 444 number, which is dialled with no area code. */
export function parseInsurerPhone(text: string): Parsed<string, 'phone'> {
  const number = compactCode(text);
  return /^444\d{4}$/.test(number) ? { ok: true, value: number } : parsePhone(text);
}
