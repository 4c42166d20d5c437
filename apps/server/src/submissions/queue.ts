import type { Instant } from '@tutanak/domain';
import { submissions } from '../db/schema/submissions.ts';
import type { Services } from '../services.ts';

export function queueSubmission({ db }: Services, reportId: string, submittedAt: Instant): void {
  db.insert(submissions).values({ reportId, submittedAt, nextAttemptAt: submittedAt }).run();
}
