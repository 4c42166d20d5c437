import {
  awaitsSending,
  instantAfter,
  may,
  missingToSubmit,
  partyOf,
  SUBMISSION_OVERDUE_AFTER,
  type MissingPart,
} from '@tutanak/domain';
import type { Words } from '../../i18n/words.ts';
import { guestOf, isSignedOutDraft, type ReportDocument } from '../../reports/document.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { isOwnRecord } from '../../reports/steps.ts';
import { waitingIn } from '../../reports/waiting.ts';

export type Next = keyof Words['next'];

const UPLOADS: MissingPart[] = ['photo', 'video'];

/** What happens next to a report, and who is waited for, as seen by this phone's driver. */
export function whatNext(document: ReportDocument, now: Date, { isCorrected = false } = {}): Next {
  if (document.onePhone.stage === 'signed') return isSignedOutDraft(document) ? 'signIn' : 'signal';
  const report = shownReport(document);
  const { outcome, myRole } = report;
  switch (outcome.kind) {
    case 'open':
      return document.ending?.kind === 'submit' ? 'submitQueued' : nextWhileOpen(document);
    case 'withdrawn':
      return outcome.by === myRole ? 'withdrawnByYou' : 'withdrawnByOther';
    case 'submitting': {
      if (waitingIn(document).uploads.length > 0) return 'lastUploads';
      const overdueAt = instantAfter(outcome.submittedAt, SUBMISSION_OVERDUE_AFTER);
      return overdueAt < now.toISOString() ? 'overdue' : 'delivery';
    }
    case 'submitted':
      return 'verdict';
    case 'decided':
      if (outcome.verdict.status === 'accepted') return 'accepted';
      if (isCorrected) return 'corrected';
      return may(report, 'correct') ? 'rejected' : 'rejectedForGuest';
  }
}

function nextWhileOpen(document: ReportDocument): Next {
  const report = shownReport(document);
  if (isOwnRecord(document)) return 'ownRecord';
  if (awaitsSending(report)) return 'sendSigned';

  const missing = missingToSubmit(report);
  const unfinished = missing
    .filter(({ part }) => part !== 'confirmation' && !UPLOADS.includes(part))
    .map(({ role }) => role);
  if (unfinished.includes(report.myRole)) return 'yourPart';
  if (guestOf(document))
    return guestProgress(document) === 'signed' ? 'yourSignature' : 'signatures';
  if (!partyOf(report, 'B')?.verified) return 'join';
  if (unfinished.length > 0) return 'otherPart';
  if (report.media.some(({ status }) => status === 'failed')) return 'failedUpload';
  if (missing.some(({ part }) => part === 'photo')) return 'uploads';

  const unconfirmed = missing.filter(({ part }) => part === 'confirmation').map(({ role }) => role);
  if (unconfirmed.includes(report.myRole)) return 'yourConfirmation';
  if (unconfirmed.length > 0) return 'otherConfirmation';
  return missing.length > 0 ? 'uploads' : 'submit';
}
