import { instantAfter, SUBMISSION_OVERDUE_AFTER, type Instant } from '@tutanak/domain';
import { and, eq, gt, isNotNull } from 'drizzle-orm';
import { submissions } from '../db/schema/submissions.ts';
import type { Services } from '../services.ts';

export type QueuedSubmission = typeof submissions.$inferSelect;

export function queueSubmission({ db }: Services, reportId: string, submittedAt: Instant): void {
  const alertAt = instantAfter(submittedAt, SUBMISSION_OVERDUE_AFTER);
  db.insert(submissions)
    .values({ reportId, submittedAt, nextAttemptAt: submittedAt, alertAt })
    .run();
}

export const isUndelivered = isNotNull(submissions.nextAttemptAt);

/** Oldest first. */
export function undeliveredSubmissions({ db }: Services, limit: number): QueuedSubmission[] {
  // The comparison makes SQLite search the index of undelivered ones.
  const { submittedAt } = submissions;
  return db
    .select()
    .from(submissions)
    .where(and(isUndelivered, gt(submittedAt, '')))
    .orderBy(submittedAt)
    .limit(limit)
    .all();
}

export function updateSubmission(
  { db }: Services,
  reportId: string,
  change: Partial<QueuedSubmission>,
): boolean {
  // An operator may have rejected it meanwhile, and then it must not come back into the queue.
  return (
    db
      .update(submissions)
      .set(change)
      .where(and(eq(submissions.reportId, reportId), isUndelivered))
      .run().changes > 0
  );
}
