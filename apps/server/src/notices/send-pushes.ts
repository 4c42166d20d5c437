import { inLanguage, instantAfter, MINUTE } from '@tutanak/domain';
import { eq, getTableColumns, lte } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { pushes } from '../db/schema/notices.ts';
import { sessions } from '../db/schema/sessions.ts';
import { forgetPushToken } from '../push/tokens.ts';
import type { Services } from '../services.ts';
import { attempt } from './attempt.ts';
import { PUSH_WORDING } from './push-wording.ts';
import { isStillTrue } from './still-true.ts';

// Expo's SDK makes six requests at a time.
const PUSHES_AT_ONCE = 6;
const RECEIPT_READY_AFTER = 30 * MINUTE;

type DuePush = typeof pushes.$inferSelect & { token: string | null; userId: string };

export async function sendDuePushes(services: Services, now: Date): Promise<void> {
  const due = services.db
    .select({ ...getTableColumns(pushes), token: sessions.pushToken, userId: sessions.userId })
    .from(pushes)
    .innerJoin(sessions, eq(sessions.id, pushes.sessionId))
    .where(lte(pushes.dueAt, now.toISOString()))
    .orderBy(pushes.dueAt)
    .limit(PUSHES_AT_ONCE)
    .all();
  await Promise.all(
    due.map((push) => attempt(services, pushes, push, () => advance(services, push))),
  );
}

/** A push is due twice: to be sent, and later to have its receipt read. */
async function advance(services: Services, due: DuePush): Promise<void> {
  const { db, now, push } = services;
  const answer = due.ticket ? await push.receipt(due.ticket) : await send(services, due);

  if (typeof answer === 'object') {
    const dueAt = instantAfter(now(), RECEIPT_READY_AFTER);
    db.update(pushes).set({ ticket: answer.ticket, dueAt }).where(eq(pushes.id, due.id)).run();
    return;
  }
  if (answer === 'unregistered' && due.token) forgetPushToken(services, due.token);
  db.delete(pushes).where(eq(pushes.id, due.id)).run();
}

async function send(
  services: Services,
  { token, userId, reportId, event }: DuePush,
): Promise<{ ticket: string } | 'unregistered' | 'overtaken'> {
  if (!token || !isStillTrue(services, { event, userId, reportId })) return 'overtaken';

  const words = inLanguage(PUSH_WORDING[event], loadUser(services, userId).language);
  return services.push.send({ token, ...words, path: `/reports/${reportId}` });
}
