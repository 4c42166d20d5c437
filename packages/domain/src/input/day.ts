import type { Day } from '../time.ts';
import type { Parsed } from './parsed.ts';

/** Day first with any separator or none (`1.5.2015`, `01052015`), or `2015-05-01`. */
export function parseDay(typed: string): Parsed<Day, 'date_format' | 'no_such_date'> {
  const parts = typed
    .trim()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3')
    .split(/[\s.,/-]+/);
  const [year = '', month = '', day = ''] = parts[0]?.length === 4 ? parts : parts.reverse();
  const value = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  if (parts.length !== 3 || !/^(19|20)\d{2}-\d{2}-\d{2}$/.test(value)) {
    return { ok: false, reason: 'date_format' };
  }

  // Date rolls 30 February over into March, so a day is real only if it comes back unchanged.
  const rolled = new Date(Date.UTC(Number(year), Number(month) - 1, Number(day)));
  return rolled.toISOString().startsWith(value)
    ? { ok: true, value }
    : { ok: false, reason: 'no_such_date' };
}
