import { addDays, dayInIstanbul, hourInIstanbul, type Day, type Instant } from '../time.ts';
import type { Policy } from './policy.ts';
import { RENEWAL_NOTICE_DAYS, renewalOf } from './renewal.ts';

const REMINDER_HOUR = 10;

/** iOS keeps this many of an app's scheduled notifications, and drops the rest without a word. */
const MAX_PENDING_REMINDERS = 64;

/**
 * The morning on which a policy becomes due, or the next morning if that one has passed.
 * Null if the policy will have ended by then.
 */
export function reminderTime(endDate: Day, now: Date): Instant | null {
  const today = dayInIstanbul(now);
  const isEarly = now.toISOString() < hourInIstanbul(today, REMINDER_HOUR);
  const nextMorning = isEarly ? today : addDays(today, 1);
  const becomesDue = addDays(endDate, -RENEWAL_NOTICE_DAYS);
  const day = becomesDue > nextMorning ? becomesDue : nextMorning;
  return day <= endDate ? hourInIstanbul(day, REMINDER_HOUR) : null;
}

/** What a phone should have scheduled, soonest first. Later ones move up as these go off. */
export function pendingReminders(policies: Policy[], now: Date): { policy: Policy; at: Instant }[] {
  return policies
    .flatMap((policy) => (policy.remindAt ? [{ policy, at: policy.remindAt }] : []))
    .filter(({ policy, at }) => at > now.toISOString() && !renewalOf(policy, policies))
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .slice(0, MAX_PENDING_REMINDERS);
}
