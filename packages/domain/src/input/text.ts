import type { Parsed } from './parsed.ts';

/** Counts code points, so that phone and server agree on text with emoji. */
export function countCharacters(text: string): number {
  return Array.from(text.normalize('NFC')).length;
}

/** Free text that may hold line breaks. */
export function parseParagraphs(typed: string, limit: number): Parsed<string, 'too_long'> {
  const value = typed
    .replace(/\r\n?/g, '\n')
    .replace(/(?!\n)\p{Cc}/gu, ' ')
    .normalize('NFC')
    .trim();
  return countCharacters(value) > limit ? { ok: false, reason: 'too_long' } : { ok: true, value };
}

export function parseLine(typed: string, limit: number): Parsed<string, 'too_long'> {
  return parseParagraphs(typed.replace(/[\s\p{Cc}]+/gu, ' '), limit);
}

export function parseWholeNumber(typed: string, most: number): Parsed<string, 'number'> {
  const digits = plainCharacters(typed).trim();
  if (!/^\d+$/.test(digits) || Number(digits) > most) return { ok: false, reason: 'number' };
  return { ok: true, value: String(Number(digits)) };
}

/** Without the invisible marks that come with pasted text, and with Arabic and Persian digits as 0–9. */
export function plainCharacters(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[٠-٩]/g, (digit) => String('٠١٢٣٤٥٦٧٨٩'.indexOf(digit)))
    .replace(/[۰-۹]/g, (digit) => String('۰۱۲۳۴۵۶۷۸۹'.indexOf(digit)));
}

/** In lower case and without accents, so that `ŞULE`, `Şule` and `sule` are one word. */
export function looseLetters(text: string): string {
  return text.normalize('NFD').replace(/\p{M}/gu, '').replaceAll('ı', 'i').toLowerCase();
}

export function hasOnlyLatinLetters(text: string): boolean {
  return !/\p{L}/u.test(text.replace(/\p{Script=Latin}/gu, ''));
}

/** A code without its spaces, dashes, dots and slashes, in capitals, with every Turkish i as I. */
export function compactCode(typed: string): string {
  return plainCharacters(typed)
    .replace(/[\s\p{Pd}./]/gu, '')
    .replace(/i\u0307?|[ıİ]/g, 'I')
    .toUpperCase();
}
