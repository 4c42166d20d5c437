import { ROLES, type Verdict } from '@tutanak/domain';
import { and, eq, isNotNull } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { submissions, verdicts } from '../db/schema/submissions.ts';
import type { SubmissionAnswer } from '../insurer/insurer-client.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordOutcome } from '../report-store/changes.ts';
import type { Services } from '../services.ts';
import type { QueuedSubmission } from './queue.ts';

/** The insurer's answer to a delivery. Only the first one counts. */
export function recordAnswer(
  services: Services,
  { reportId }: QueuedSubmission,
  answer: SubmissionAnswer,
): void {
  const { db, now } = services;
  transact(db, () => {
    const [submission] = db
      .update(submissions)
      .set({
        nextAttemptAt: null,
        alertAt: null,
        insurerRef: answer.kind === 'received' ? answer.insurerRef : null,
      })
      .where(and(eq(submissions.reportId, reportId), isNotNull(submissions.nextAttemptAt)))
      .returning()
      .all();
    if (!submission) return;

    if (answer.kind === 'refused') {
      const decidedAt = now().toISOString();
      decide(services, submission, {
        status: 'rejected',
        reason: answer.reason,
        faultShares: null,
        decidedAt,
      });
      return;
    }

    const { insurerRef } = answer;
    recordOutcome(services, reportId, {
      kind: 'submitted',
      submittedAt: submission.submittedAt,
      insurerRef,
    });
    queueNotice(services, 'submitted', reportId, ROLES);
    const early = db.select().from(verdicts).where(eq(verdicts.insurerRef, insurerRef)).get();
    if (early) decide(services, submission, early.verdict);
  });
}

/** The insurer's callback. The first verdict stands, and waits if its acknowledgement is late. */
export function recordVerdict(services: Services, insurerRef: string, verdict: Verdict): void {
  const { db } = services;
  transact(db, () => {
    const { changes } = db
      .insert(verdicts)
      .values({ insurerRef, verdict })
      .onConflictDoNothing()
      .run();
    if (changes === 0) return;
    const submission = db
      .select()
      .from(submissions)
      .where(eq(submissions.insurerRef, insurerRef))
      .get();
    if (submission) decide(services, submission, verdict);
  });
}

function decide(services: Services, submission: QueuedSubmission, verdict: Verdict): void {
  const { reportId, submittedAt, insurerRef } = submission;
  recordOutcome(services, reportId, { kind: 'decided', submittedAt, insurerRef, verdict });
  queueNotice(services, 'verdict', reportId, ROLES);
}
