import { reminderTime, type InsurerPolicy, type Policy } from '@tutanak/domain';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/database.ts';
import { policyReminders } from '../db/schema/policies.ts';
import type { Services } from '../services.ts';

// A reminder's time is worked out here, once for each end date, and phones only schedule it.
// If each phone worked out "the next morning" for itself, it would remind every morning.

type Reminder = typeof policyReminders.$inferSelect;

const remindersOfUser = prepared((db) =>
  db
    .select()
    .from(policyReminders)
    .where(eq(policyReminders.userId, sql.placeholder('userId')))
    .prepare(),
);

function remindersByPolicy({ db }: Services, userId: string): Map<string, Reminder> {
  const reminders = remindersOfUser(db).all({ userId });
  return new Map(reminders.map((reminder) => [reminder.policyId, reminder]));
}

export function withReminders(
  services: Services,
  userId: string,
  policies: InsurerPolicy[],
): Policy[] {
  const reminders = remindersByPolicy(services, userId);
  return policies.map((policy) => ({
    ...policy,
    remindRenewal: reminders.has(policy.id),
    remindAt: reminders.get(policy.id)?.remindAt ?? null,
  }));
}

export function turnReminderOn(
  { db, now }: Services,
  userId: string,
  { id, endDate }: InsurerPolicy,
): void {
  db.insert(policyReminders)
    .values({ userId, policyId: id, endDate, remindAt: reminderTime(endDate, now()) })
    .onConflictDoNothing()
    .run();
}

export function turnReminderOff({ db }: Services, userId: string, { id }: InsurerPolicy): void {
  db.delete(policyReminders)
    .where(and(eq(policyReminders.userId, userId), eq(policyReminders.policyId, id)))
    .run();
}

export function followEndDates(
  services: Services,
  userId: string,
  policies: InsurerPolicy[],
): void {
  const reminders = remindersByPolicy(services, userId);
  for (const policy of policies) {
    const reminder = reminders.get(policy.id);
    if (reminder && reminder.endDate !== policy.endDate) {
      turnReminderOff(services, userId, policy);
      turnReminderOn(services, userId, policy);
    }
  }
}
