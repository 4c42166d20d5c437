import type { Day } from '../time.ts';
import { LANGUAGES } from '../wording.ts';
import type { Parsed } from './parsed.ts';
import { looseLetters, plainCharacters } from './text.ts';

// By their first three letters.
const MONTHS = {
  tr: 'oca sub mar nis may haz tem agu eyl eki kas ara'.split(' '),
  en: 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' '),
};

/** Day first with any separator or none (`1.5.2015`, `01052015`, `1 Mayıs 15`), or `2015-05-01`. */
export function parseDay(typed: string): Parsed<Day, 'date_format' | 'no_such_date'> {
  const text = looseLetters(plainCharacters(typed))
    .trim()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3');
  const parts = text.split(/[\s.,/-]+/).filter(Boolean);
  const [year = '', month = '', day = ''] = parts[0]?.length === 4 ? parts : parts.reverse();
  const value = `${fullYear(year)}-${monthNumber(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (parts.length !== 3 || !/^(19|20)\d{2}-\d{2}-\d{2}$/.test(value)) {
    return { ok: false, reason: 'date_format' };
  }

  // Date rolls 30 February over into March, so a day is real only if it comes back unchanged.
  const rolled = new Date(
    Date.UTC(Number(fullYear(year)), Number(monthNumber(month)) - 1, Number(day)),
  );
  return rolled.toISOString().startsWith(value)
    ? { ok: true, value }
    : { ok: false, reason: 'no_such_date' };
}

/** Puts in the dots as a date is typed: `1205` becomes `12.05`. Any other spelling stays as it is. */
export function withDateDots(typed: string): string {
  if (!/^[\d.]*$/.test(typed) || /^\d{4}\./.test(typed)) return typed;
  return typed.replace(/^(\d{2})(\d)/, '$1.$2').replace(/^(\d{1,2}\.\d{2})(\d)/, '$1.$2');
}

function fullYear(year: string): string {
  if (year.length !== 2) return year;
  return (year < '50' ? '20' : '19') + year;
}

function monthNumber(month: string): string {
  const index = Math.max(
    ...LANGUAGES.map((language) => MONTHS[language].indexOf(month.slice(0, 3))),
  );
  return index < 0 ? month : String(index + 1);
}
