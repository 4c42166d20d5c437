import type { PushTopic, Role } from '@tutanak/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { loadUser, type User } from '../auth/users.ts';
import type { MailEvent, PushEvent, ReportEvent } from '../db/schema/notice-events.ts';
import { mails, pushes } from '../db/schema/notices.ts';
import { sessions } from '../db/schema/sessions.ts';
import { userIdOfParty } from '../report-store/load.ts';
import type { Services } from '../services.ts';

const TOPIC_OF: Record<ReportEvent, PushTopic | null> = {
  // Nobody may miss a report that was signed in their name, so this has no switch.
  signed_on_other_phone: null,
  other_driver_gone: 'confirmation',
  submitted: 'insurer',
  confirmation_needed: 'confirmation',
  submission_overdue: 'insurer',
  verdict: 'insurer',
};

/** Call it inside the transaction that caused the event. */
export function queueNotice(
  services: Services,
  event: ReportEvent,
  reportId: string,
  roles: readonly Role[],
): void {
  const topic = TOPIC_OF[event];
  const drivers = roles
    .flatMap((role) => userIdOfParty(services, reportId, role) ?? [])
    .map((userId) => loadUser(services, userId))
    .filter(({ deletionRequestedAt }) => deletionRequestedAt === null)
    .filter(({ pushTopics }) => topic === null || pushTopics.includes(topic));
  for (const user of drivers) {
    if (event !== 'submitted') queuePushes(services, user, event, reportId);
    if (event !== 'confirmation_needed' && event !== 'other_driver_gone')
      queueMail(services, user, event, reportId);
  }
}

/** Does nothing for a user who has no verified address. */
export function queueMail(
  { db, now }: Services,
  { id, email, language }: User,
  event: MailEvent,
  reportId: string | null = null,
): void {
  if (!email) return;
  const userId = event === 'account_erased' ? null : id;
  const queuedAt = now().toISOString();
  db.insert(mails).values({ userId, email, language, reportId, event, queuedAt }).run();
}

function queuePushes({ db }: Services, user: User, event: PushEvent, reportId: string): void {
  const phones = db
    .select({ sessionId: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.userId, user.id), isNotNull(sessions.pushToken)))
    .all();
  for (const { sessionId } of phones) {
    db.insert(pushes).values({ sessionId, reportId, event }).run();
  }
}
