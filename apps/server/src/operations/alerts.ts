import { HOUR, instantAfter, SUBMISSION_OVERDUE_AFTER } from '@tutanak/domain';
import { cutOff, isErasureHeld } from '../account/retention.ts';
import { lastBackupTime } from '../backup/backup-folders.ts';
import { InsurerError } from '../insurer/insurer-error.ts';
import { raiseAlert } from '../monitoring/report-failure.ts';
import { isDiskLow } from '../report-store/files.ts';
import type { Services } from '../services.ts';
import { oldestStuckSubmission } from '../submissions/queue.ts';
import { unmatchedReference } from '../submissions/verdicts.ts';

const REPEAT_AFTER = HOUR;
const BACKUP_OVERDUE_AFTER = 36 * HOUR;

/** Each says what is wrong, or gives null. docs/operations.md says what to do about it. */
const ALERTS: Record<string, (services: Services, now: Date) => string | null> = {
  sign_in_failing: ({ health }) =>
    health.failing('sign_in').some(({ failuresInARow }) => failuresInARow >= 3)
      ? 'Nobody can sign in.'
      : null,

  insurer_refuses_key({ health }) {
    const isRefused = health
      .failing('insurer')
      .some(({ lastError }) => lastError instanceof InsurerError && lastError.isAboutKey);
    return isRefused ? 'The insurer refuses our key.' : null;
  },

  submission_stuck(services, now) {
    const oldest = oldestStuckSubmission(services, now);
    const isStuck = oldest && oldest.submittedAt <= instantAfter(now, -SUBMISSION_OVERDUE_AFTER);
    return isStuck ? `The submission of report ${oldest.reportId} is overdue.` : null;
  },

  verdict_unmatched(services, now) {
    const insurerRef = unmatchedReference(services, now);
    return insurerRef
      ? `No report has the reference ${insurerRef}, for which a verdict has come.`
      : null;
  },

  disk_low: (services) => (isDiskLow(services) ? 'Uploads wait for disk space.' : null),

  backup_overdue: (services, now) =>
    now.getTime() - lastBackupTime(services).getTime() > BACKUP_OVERDUE_AFTER
      ? 'No complete backup has been taken lately.'
      : null,

  erasure_held: (services, now) =>
    isErasureHeld(services, now)
      ? `Erasing every report from before ${cutOff(services, now)} waits for an operator.`
      : null,
};

/** Raises each alert whose cause is there, and again every hour until the cause has gone. */
export function raiseAlerts(services: Services, now: Date): void {
  const { health } = services;
  for (const [alert, check] of Object.entries(ALERTS)) {
    if ((health.alertsRaisedAt.get(alert) ?? '') > instantAfter(now, -REPEAT_AFTER)) continue;
    const cause = check(services, now);
    if (cause === null) continue;
    health.alertsRaisedAt.set(alert, now.toISOString());
    raiseAlert(services, alert, cause);
  }
}
