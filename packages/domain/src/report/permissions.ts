import type { ErrorCode } from '../errors.ts';
import type { MediaItem } from './media.ts';
import { missingToConfirm, missingToSubmit } from './missing.ts';
import { isOpen, partyOf, type ReportView } from './report.ts';
import { wasSignedFor } from './signed-version.ts';

// Who may do what. A button asks `may`, and a route answers with `refusalOf`.

/** A report as one of its drivers has it, perhaps before the server does. */
export type DriversReport = Omit<ReportView, 'revision' | 'version'>;

type Rule = (report: DriversReport) => ErrorCode | null;

const RULES = {
  editScene: ({ myRole }) => (myRole === 'A' ? null : 'not_allowed'),

  /** A guest who finds a report in their account can only read it. */
  editOwnPart: (report) => (isVerified(report) ? null : 'not_allowed'),

  // A draft has one party, so whoever can see it is its creator.
  delete: ({ state }) => (state === 'draft' ? null : 'not_a_draft'),

  withdraw(report) {
    // A driver B who claimed a signed version in the first release cannot leave it, so may withdraw it.
    if (report.myRole !== 'A' && !(report.signing && isVerified(report))) return 'not_allowed';
    return isOpen(report) ? null : 'report_closed';
  },

  /** A removes B, or B leaves. Both signers must keep their way to a signed version. */
  separate(report) {
    if (!isOpen(report)) return 'report_closed';
    if (report.signing) return 'report_signed';
    return partyOf(report, 'B')?.verified ? null : 'not_allowed';
  },

  invite(report) {
    if (!isOpen(report)) return 'report_closed';
    return report.signing || partyOf(report, 'B')?.verified ? 'report_full' : null;
  },

  confirm(report) {
    if (!isOpen(report)) return 'report_closed';
    return missingToConfirm(report).length > 0 ? 'report_incomplete' : null;
  },

  submit(report) {
    if (!isOpen(report)) return 'report_closed';
    if (awaitsSending(report)) return report.myRole === 'A' ? null : 'not_allowed';
    return missingToSubmit(report).length > 0 ? 'report_incomplete' : null;
  },

  correct: (report) => (report.state === 'rejected' && isVerified(report) ? null : 'not_allowed'),

  /** Like a correction, it makes a copy, but of the driver's own work alone. */
  goOnAlone: (report) =>
    report.state === 'withdrawn' && isVerified(report) ? null : 'not_allowed',

  /** "This was not me". */
  dispute: (report) => (report.signing && !isVerified(report) ? null : 'not_allowed'),
} satisfies Record<string, Rule>;

function isVerified(report: DriversReport): boolean {
  return partyOf(report, report.myRole)?.verified === true;
}

/** Signed with the first release, and neither sent nor taken over by its guest. */
export function awaitsSending(report: DriversReport): boolean {
  return isOpen(report) && report.signing !== null && !partyOf(report, 'B')?.verified;
}

export type ReportAction = keyof typeof RULES;

export function refusalOf(report: DriversReport, action: ReportAction): ErrorCode | null {
  return RULES[action](report);
}

export function may(report: DriversReport, action: ReportAction): boolean {
  return refusalOf(report, action) === null;
}

/**
 * Why a driver may not take an item out of the report. They may remove their own, and drop one of
 * the other's that has not arrived. What was signed for stays.
 */
export function removalRefusal(
  report: Pick<ReportView, 'myRole' | 'outcome' | 'signing'>,
  item: Pick<MediaItem, 'id' | 'role' | 'status'>,
): ErrorCode | null {
  const isOwn = item.role === report.myRole;
  const hasArrived = item.status === 'uploaded';
  if (!isOpen(report)) return 'report_closed';
  if (!isOwn && hasArrived) return 'not_allowed';
  return wasSignedFor(report, item.id) ? 'report_signed' : null;
}
