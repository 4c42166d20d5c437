import type { Parsed } from '../input/parsed.ts';
import { compactCode } from '../input/text.ts';

export const EMAIL_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

export function parseEmailCode(typed: string): Parsed<string, 'email_code'> {
  const value = compactCode(typed);
  return /^\d+$/.test(value) && value.length === EMAIL_CODE.digits
    ? { ok: true, value }
    : { ok: false, reason: 'email_code' };
}
