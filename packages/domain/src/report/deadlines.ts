import { addDays, dayInIstanbul, type Day, type Instant } from '../time.ts';

const BUSINESS_DAYS_ALLOWED = 5;

// The two religious feasts move each year and are not here, so around them a deadline errs early.
const PUBLIC_HOLIDAYS = ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-29'];

/** The last day to hand a report in after the accident, or to object after the verdict. */
export function deadlineAfter(start: Instant): Day {
  let day = dayInIstanbul(start);
  let businessDays = 0;
  while (businessDays < BUSINESS_DAYS_ALLOWED) {
    day = addDays(day, 1);
    if (isBusinessDay(day)) businessDays += 1;
  }
  return day;
}

function isBusinessDay(day: Day): boolean {
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  return !isWeekend && !PUBLIC_HOLIDAYS.includes(day.slice(5));
}
