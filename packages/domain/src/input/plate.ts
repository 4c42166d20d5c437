import type { Parsed } from './parsed.ts';
import { compactCode, plainCharacters } from './text.ts';

const PROVINCES = 81;

export type PlateMistake = 'province' | 'letters' | 'digits';

export function parsePlate(typed: string): Parsed<string, PlateMistake> {
  const value = compactCode(typed).replace(/^TR/, '');
  const [, province = '', letters = '', digits = ''] = /^(\d*)(\D*)(.*)$/.exec(value) ?? [];

  if (province.length !== 2 || Number(province) < 1 || Number(province) > PROVINCES) {
    return { ok: false, reason: 'province' };
  }
  if (!/^[A-Z]{1,3}$/.test(letters)) return { ok: false, reason: 'letters' };
  // Only the one-letter series runs to five digits.
  const digitsPattern = letters.length === 1 ? /^\d{2,5}$/ : /^\d{2,4}$/;
  if (!digitsPattern.test(digits)) return { ok: false, reason: 'digits' };
  return { ok: true, value };
}

/** It keeps its spaces and dashes: `M-AB 1234` and `MA-B 1234` are different cars. */
export function parseForeignPlate(typed: string): Parsed<string, 'foreign_plate'> {
  const words = plainCharacters(typed)
    .trim()
    .split(/\s*\p{Pd}\s*/u);
  const value = words
    .map((word) => word.split(/\s+/).map(compactCode).filter(Boolean).join(' '))
    .join('-');
  return /^[\p{L}\p{N}]{2,12}$/u.test(compactCode(value))
    ? { ok: true, value }
    : { ok: false, reason: 'foreign_plate' };
}

/** `34ABC12` as it stands on the car: `34 ABC 12`. */
export function formatPlate(plate: string): string {
  return plate.replace(/^(\d{2})([A-Z]{1,3})(\d{2,5})$/, '$1 $2 $3');
}
