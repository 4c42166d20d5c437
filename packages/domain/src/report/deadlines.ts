import { addDays, dayInIstanbul, type Day, type Instant } from '../time.ts';
import { isReligiousFeast } from './religious-feasts.ts';

const BUSINESS_DAYS_ALLOWED = 5;
const BUSINESS_DAYS_TO_DECIDE = 3;

const FIXED_HOLIDAYS = ['01-01', '04-23', '05-01', '05-19', '07-15', '08-30', '10-29'];

/** The last day to hand a report in after the accident, or to object after the verdict. */
export function deadlineAfter(start: Instant): Day {
  return businessDaysAfter(start, BUSINESS_DAYS_ALLOWED);
}

export function decisionExpectedBy(submittedAt: Instant): Day {
  return businessDaysAfter(submittedAt, BUSINESS_DAYS_TO_DECIDE);
}

/** Ten in the morning of the day before, or else of the last day itself. Null once both have passed. */
export function reminderBefore(lastDay: Day, now: Date): Instant | null {
  const mornings = [addDays(lastDay, -1), lastDay].map((day) => new Date(`${day}T10:00:00+03:00`));
  return mornings.find((morning) => morning > now)?.toISOString() ?? null;
}

function businessDaysAfter(start: Instant, count: number): Day {
  let day = dayInIstanbul(start);
  let businessDays = 0;
  while (businessDays < count) {
    day = addDays(day, 1);
    if (isBusinessDay(day)) businessDays += 1;
  }
  return day;
}

/** The eve of a holiday is one, since offices open for the morning. */
function isBusinessDay(day: Day): boolean {
  const isWeekend = [0, 6].includes(new Date(day).getUTCDay());
  return !isWeekend && !FIXED_HOLIDAYS.includes(day.slice(5)) && !isReligiousFeast(day);
}
