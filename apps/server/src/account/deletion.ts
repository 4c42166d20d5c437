import { DAY, DAYS_UNTIL_ERASURE, instantAfter } from '@tutanak/domain';
import { and, eq, lte } from 'drizzle-orm';
import { loadUser, updateUser } from '../auth/users.ts';
import { listChoice } from '../backup/deletion-list.ts';
import { transact } from '../db/database.ts';
import { eraseForGood } from '../db/erase-for-good.ts';
import { mails } from '../db/schema/notices.ts';
import { sessions } from '../db/schema/sessions.ts';
import { users } from '../db/schema/users.ts';
import { queueMail } from '../notices/queue.ts';
import type { Services } from '../services.ts';
import { eraseDriverFrom } from './erase-driver.ts';
import { reportsOf } from './reports-of.ts';

export function hasDeletionReceipt({ db }: Services, receipt: string): boolean {
  return db.select().from(users).where(eq(users.deletionReceipt, receipt)).get() !== undefined;
}

/** Asking again does not put the erasure off. */
export function requestDeletion(services: Services, userId: string, deletionReceipt: string): void {
  const { db, now } = services;
  transact(db, () => {
    const deletionRequestedAt =
      loadUser(services, userId).deletionRequestedAt ?? now().toISOString();
    updateUser(services, userId, { deletionRequestedAt, deletionReceipt });
    db.delete(sessions).where(eq(sessions.userId, userId)).run();
    queueMail(services, loadUser(services, userId), 'deletion_requested');
    listChoice(services, userId, true);
  });
}

export function keepAccount(services: Services, userId: string): void {
  const { db } = services;
  transact(db, () => {
    updateUser(services, userId, { deletionRequestedAt: null, deletionReceipt: null });
    listChoice(services, userId, false);
    db.delete(mails)
      .where(and(eq(mails.userId, userId), eq(mails.event, 'deletion_requested')))
      .run();
  });
}

export function eraseNextAccount(services: Services, now: Date): void {
  const { db, log } = services;
  const isDue = lte(users.deletionRequestedAt, instantAfter(now, -DAYS_UNTIL_ERASURE * DAY));
  const user = db.select().from(users).where(isDue).get();
  if (!user) return;

  eraseForGood(db, () => {
    for (const report of reportsOf(services, user.id)) eraseDriverFrom(services, report);
    // Whatever else is the user's own cascades from this row.
    db.delete(users).where(eq(users.id, user.id)).run();
    queueMail(services, user, 'account_erased');
  });
  log.info({ userId: user.id }, 'account erased');
}
