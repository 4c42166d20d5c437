import {
  instantAfter,
  missingToSubmit,
  partyOf,
  SUBMISSION_OVERDUE_AFTER,
  type MissingPart,
} from '@tutanak/domain';
import type { Words } from '../../i18n/words.ts';
import type { ShownReport } from '../../reports/shown-report.ts';

export type Next = keyof Words['next'];

const UPLOADS: MissingPart[] = ['photo', 'video'];

/** What happens next to a report, and who is waited for, as seen by this phone's driver. */
export function whatNext(report: ShownReport, now: Date): Next {
  const { outcome, myRole } = report;
  switch (outcome.kind) {
    case 'open':
      return nextWhileOpen(report);
    case 'withdrawn':
      return outcome.by === myRole ? 'withdrawnByYou' : 'withdrawnByOther';
    case 'submitting': {
      const overdueAt = instantAfter(outcome.submittedAt, SUBMISSION_OVERDUE_AFTER);
      return overdueAt < now.toISOString() ? 'overdue' : 'delivery';
    }
    case 'submitted':
      return 'verdict';
    case 'decided':
      return outcome.verdict.status;
  }
}

function nextWhileOpen(report: ShownReport): Next {
  const second = partyOf(report, 'B');
  if (report.signing && !second?.verified) return report.signing.claimable ? 'claim' : 'visitor';

  const missing = missingToSubmit(report);
  const unfinished = missing
    .filter(({ part }) => part !== 'confirmation' && !UPLOADS.includes(part))
    .map(({ role }) => role);
  if (unfinished.includes(report.myRole)) return 'yourPart';
  if (!second) return 'join';
  if (!second.verified) return 'signatures';
  if (unfinished.length > 0) return 'otherPart';
  if (missing.some(({ part }) => part === 'photo')) return 'uploads';

  const unconfirmed = missing.filter(({ part }) => part === 'confirmation').map(({ role }) => role);
  if (unconfirmed.includes(report.myRole)) return 'yourConfirmation';
  if (unconfirmed.length > 0) return 'otherConfirmation';
  return missing.length > 0 ? 'uploads' : 'submit';
}
