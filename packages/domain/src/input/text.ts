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
  const digits = typed.trim();
  if (!/^\d+$/.test(digits) || Number(digits) > most) return { ok: false, reason: 'number' };
  return { ok: true, value: String(Number(digits)) };
}

/** A code without its spaces, dashes and dots, in capitals, with every Turkish i as I. */
export function compactCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\p{Pd}\p{Cf}.]/gu, '')
    .replace(/i\u0307?|[ıİ]/g, 'I')
    .toUpperCase();
}
