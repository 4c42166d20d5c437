import { instantAfter, SUBMISSION_OVERDUE_AFTER, type Instant } from '@tutanak/domain';
import { submissions } from '../db/schema/submissions.ts';
import type { Services } from '../services.ts';

export type QueuedSubmission = typeof submissions.$inferSelect;

export function queueSubmission({ db }: Services, reportId: string, submittedAt: Instant): void {
  const alertAt = instantAfter(submittedAt, SUBMISSION_OVERDUE_AFTER);
  db.insert(submissions)
    .values({ reportId, submittedAt, nextAttemptAt: submittedAt, alertAt })
    .run();
}
