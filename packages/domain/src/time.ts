/** An instant, as `Date.toISOString` writes it, so that text order is time order. */
export type Instant = string;
/** A calendar day, as `2027-01-31`. */
export type Day = string;

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// Türkiye has kept UTC+3 all year round since 2016.
const ISTANBUL_OFFSET = 3 * HOUR;

export function instantAfter(start: Date | Instant, milliseconds: number): Instant {
  return new Date(new Date(start).getTime() + milliseconds).toISOString();
}

export function laterOf(one: Instant, other: Instant): Instant {
  return one > other ? one : other;
}

export function dayInIstanbul(at: Date | Instant): Day {
  return instantAfter(at, ISTANBUL_OFFSET).slice(0, 10);
}

export function hourInIstanbul(day: Day, hour: number): Instant {
  return instantAfter(day, hour * HOUR - ISTANBUL_OFFSET);
}

export function addDays(day: Day, days: number): Day {
  return instantAfter(day, days * DAY).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** `11.04.2023` */
export function formatDay(day: Day): string {
  return day.split('-').reverse().join('.');
}

/** `11.04.2023 14:05`, on Istanbul's clock wherever the reader is. */
export function formatInstant(at: Date | Instant): string {
  return `${formatDay(dayInIstanbul(at))} ${instantAfter(at, ISTANBUL_OFFSET).slice(11, 16)}`;
}

/** How long to wait after the given number of failures in a row: doubling, up to a ceiling. */
export function backoff(failures: number, delays: { first: number; longest: number }): number {
  return Math.min(delays.first * 2 ** (failures - 1), delays.longest);
}
