import { addDays, daysBetween, type Day } from '../time.ts';

// Hermes may lack Intl's Islamic calendar, so the dates are listed. They are Diyanet's, as given in
// countries/turkey.py and calendars/islamic.py of https://github.com/vacanza/holidays.

interface Feast {
  days: number;
  /** The latest first. */
  firstDays: [Day, ...Day[]];
}

const RAMAZAN: Feast = {
  days: 3,
  firstDays: [
    '2032-01-14',
    '2031-01-24',
    '2030-02-04',
    '2029-02-14',
    '2028-02-26',
    '2027-03-09',
    '2026-03-20',
  ],
};

const KURBAN: Feast = {
  days: 4,
  firstDays: [
    '2032-03-22',
    '2031-04-02',
    '2030-04-13',
    '2029-04-24',
    '2028-05-05',
    '2027-05-16',
    '2026-05-27',
  ],
};

const DAYS_IN_LUNAR_YEAR = 354.367;

export function isReligiousFeast(day: Day): boolean {
  return fallsIn(RAMAZAN, day) || fallsIn(KURBAN, day);
}

function fallsIn({ days, firstDays }: Feast, day: Day): boolean {
  const [lastListed] = firstDays;
  const yearsLater = Math.round(daysBetween(lastListed, day) / DAYS_IN_LUNAR_YEAR);
  if (yearsLater <= 0) return firstDays.some((first) => first <= day && day < addDays(first, days));

  // An estimate can be a day out. Both its neighbours count too, so that a deadline errs late.
  const estimate = addDays(lastListed, Math.round(yearsLater * DAYS_IN_LUNAR_YEAR));
  return addDays(estimate, -1) <= day && day <= addDays(estimate, days);
}
