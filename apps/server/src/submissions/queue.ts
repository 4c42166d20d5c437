import {
  DAY,
  instantAfter,
  SUBMISSION_OVERDUE_AFTER,
  type Instant,
  type Report,
} from '@tutanak/domain';
import { and, eq, gt, isNotNull, lte, or, type SQL } from 'drizzle-orm';
import { submissions } from '../db/schema/submissions.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

export type QueuedSubmission = typeof submissions.$inferSelect;

export function queueSubmission({ db }: Services, reportId: string, submittedAt: Instant): void {
  db.insert(submissions)
    .values({ reportId, ...scheduleFrom(submittedAt) })
    .run();
}

export const isUndelivered = isNotNull(submissions.nextAttemptAt);

/** One that only waits for a phone's files is nothing that an operator can mend. */
export function oldestStuckSubmission(services: Services, now: Date): QueuedSubmission | undefined {
  const hasBeenDue = or(
    gt(submissions.attempts, 0),
    lte(submissions.nextAttemptAt, now.toISOString()),
  );
  return undeliveredSubmissions(services, 1, hasBeenDue)[0];
}

/** Oldest first. */
export function undeliveredSubmissions(
  { db }: Services,
  limit: number,
  which?: SQL,
): QueuedSubmission[] {
  // The comparison makes SQLite search the index of undelivered ones.
  const { submittedAt } = submissions;
  return db
    .select()
    .from(submissions)
    .where(and(isUndelivered, gt(submittedAt, ''), which))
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

// Files upload only while the app is open, which may not be until that evening.
export const LONGEST_WAIT_FOR_FILES = DAY;

/** A signed report reaches the server ahead of its files. It goes when they are in, or else without them. */
export function queueWhenFilesArrive(services: Services, report: Report): void {
  queueSubmission(services, report.id, services.now().toISOString());
  if (awaitsFiles(report)) waitForFiles(services, report.id);
}

export function waitForFiles(services: Services, reportId: string): void {
  const nextAttemptAt = instantAfter(services.now(), LONGEST_WAIT_FOR_FILES);
  updateSubmission(services, reportId, {
    nextAttemptAt,
    lastFailure: 'It waits for files from the phone. A retry sends it without them.',
  });
}

/** Call it when a file of a report has arrived, or has failed for good. */
export function sendIfNoFileIsAwaited(services: Services, reportId: string): void {
  const report = loadReport(services, reportId);
  if (report.state !== 'submitting' || awaitsFiles(report)) return;
  const queued = services.db
    .select()
    .from(submissions)
    .where(eq(submissions.reportId, reportId))
    .get();
  const now = services.now().toISOString();
  // One that has been tried before keeps its age, and with it its alerts.
  updateSubmission(
    services,
    reportId,
    queued?.attempts === 0 ? scheduleFrom(now) : { nextAttemptAt: now },
  );
}

export function awaitsFiles({ media }: Report): boolean {
  return media.some(({ status }) => status === 'pending' || status === 'uploading');
}

function scheduleFrom(
  submittedAt: Instant,
): Pick<QueuedSubmission, 'submittedAt' | 'nextAttemptAt' | 'alertAt'> {
  return {
    submittedAt,
    nextAttemptAt: submittedAt,
    alertAt: instantAfter(submittedAt, SUBMISSION_OVERDUE_AFTER),
  };
}
