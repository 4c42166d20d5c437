import { backoff, HOUR, instantAfter, SECOND } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { mails, pushes } from '../db/schema/notices.ts';
import { reportFailure } from '../monitoring/report-failure.ts';
import type { Services } from '../services.ts';

const RETRY_DELAYS = { first: 15 * SECOND, longest: HOUR };
// About three days. A push is stale by then, and an erased account's address must not stay for ever.
const MOST_ATTEMPTS = 80;
// About an hour.
const ALERT_AT_ATTEMPT = 9;

/** Runs `work` on a queued notice. If it throws, the notice is put off. */
export async function attempt(
  services: Services,
  queue: typeof mails | typeof pushes,
  notice: { id: number; attempts: number; event: string },
  work: () => Promise<void>,
): Promise<void> {
  const { db, now, log } = services;
  try {
    await work();
  } catch (error) {
    const attempts = notice.attempts + 1;
    if (attempts === ALERT_AT_ATTEMPT) reportFailure(services, error, null);
    else log.warn({ err: error, attempts }, 'notice not sent');

    const thisNotice = eq(queue.id, notice.id);
    const dueAt = instantAfter(now(), backoff(attempts, RETRY_DELAYS));
    const mayLapse = queue === pushes || notice.event === 'account_erased';
    if (!mayLapse || attempts < MOST_ATTEMPTS)
      db.update(queue).set({ attempts, dueAt }).where(thisNotice).run();
    else db.delete(queue).where(thisNotice).run();
  }
}
