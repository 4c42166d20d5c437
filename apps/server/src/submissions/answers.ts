import { ROLES, withNumbersMasked, type Verdict } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import type { SubmissionAnswer } from '../insurer/insurer-client.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordOutcome } from '../report-store/changes.ts';
import { loadReport } from '../report-store/load.ts';
import { forgetGuestNumber } from '../report-store/signed-version.ts';
import type { Services } from '../services.ts';
import { updateSubmission } from './queue.ts';
import { applyVerdicts } from './verdicts.ts';

/** The insurer's answer to a delivery. Only the first one counts, and for any other this gives false. */
export function recordAnswer(
  services: Services,
  reportId: string,
  answer: SubmissionAnswer,
): boolean {
  return transact(services.db, () => {
    const { outcome, parties } = loadReport(services, reportId);
    if (outcome.kind !== 'submitting') return false;
    const { submittedAt } = outcome;
    const insurerRef = answer.kind === 'received' ? answer.insurerRef : null;
    updateSubmission(services, reportId, {
      nextAttemptAt: null,
      alertAt: null,
      lastFailure: null,
      insurerRef,
    });

    forgetGuestNumber(services, reportId);

    if (answer.kind === 'refused') {
      const decidedAt = services.now().toISOString();
      const verdict: Verdict = {
        status: 'rejected',
        reason: withNumbersMasked(answer.reason, parties),
        faultShares: null,
        decidedAt,
      };
      recordOutcome(services, reportId, { kind: 'decided', submittedAt, insurerRef, verdict });
      queueNotice(services, 'verdict', reportId, ROLES);
    } else {
      recordOutcome(services, reportId, { ...answer, kind: 'submitted', submittedAt });
      queueNotice(services, 'submitted', reportId, ROLES);
      applyVerdicts(services, reportId, answer.insurerRef);
    }
    return true;
  });
}
