import type { Parsed } from './parsed.ts';
import { compactCode } from './text.ts';

export function parseNationalId(typed: string): Parsed<string, 'id_length' | 'id_checksum'> {
  const value = compactCode(typed);
  if (!/^[1-9]\d{10}$/.test(value)) return { ok: false, reason: 'id_length' };
  if (withCheckDigits(value.slice(0, 9)) !== value) return { ok: false, reason: 'id_checksum' };
  return { ok: true, value };
}

/** Completes the first nine digits of an identity number. */
export function withCheckDigits(firstNine: string): string {
  const digits = Array.from(firstNine, Number);
  const oddPlaces = sum(digits.filter((_, index) => index % 2 === 0));
  const evenPlaces = sum(digits) - oddPlaces;
  const tenth = (((7 * oddPlaces - evenPlaces) % 10) + 10) % 10;
  return `${firstNine}${tenth}${(sum(digits) + tenth) % 10}`;
}

/** The only form of an identity or passport number that phones, reports and PDFs hold. */
export function maskId(number: string): string {
  return number.slice(0, 2) + '*'.repeat(number.length - 4) + number.slice(-2);
}

/** An insurer's text may quote a driver's number in full. */
export function withNumbersMasked(text: string, people: { maskedId: string }[]): string {
  return text.replace(/[a-z\d]{5,}/gi, (word) => {
    const masked = maskId(word.toUpperCase());
    return people.some(({ maskedId }) => maskedId === masked) ? masked : word;
  });
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}
