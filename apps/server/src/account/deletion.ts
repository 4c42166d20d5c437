import { DAY, DAYS_UNTIL_ERASURE, instantAfter } from '@tutanak/domain';
import { eq, lte } from 'drizzle-orm';
import { loadUser, updateUser } from '../auth/users.ts';
import { eraseForGood, transact } from '../db/database.ts';
import { sessions } from '../db/schema/sessions.ts';
import { users } from '../db/schema/users.ts';
import { queueMail } from '../notices/queue.ts';
import type { Services } from '../services.ts';
import { eraseDriverFrom } from './erase-driver.ts';
import { reportsOf } from './reports-of.ts';

export function requestDeletion(services: Services, userId: string): void {
  const { db, now } = services;
  transact(db, () => {
    updateUser(services, userId, { deletionRequestedAt: now().toISOString() });
    db.delete(sessions).where(eq(sessions.userId, userId)).run();
    queueMail(services, loadUser(services, userId), 'deletion_requested');
  });
}

export function eraseNextAccount(services: Services, now: Date): void {
  const { db, log } = services;
  const isDue = lte(users.deletionRequestedAt, instantAfter(now, -DAYS_UNTIL_ERASURE * DAY));
  const user = db.select().from(users).where(isDue).get();
  if (!user) return;

  eraseForGood(services.db, () => {
    for (const report of reportsOf(services, user.id)) eraseDriverFrom(services, report);
    // Whatever else is the user's own cascades from this row.
    db.delete(users).where(eq(users.id, user.id)).run();
    queueMail(services, user, 'account_erased');
  });
  log.info({ userId: user.id }, 'account erased');
}
