import { isOpen, type Report } from '@tutanak/domain';

export type ReportEvent = 'confirmation_needed' | 'submitted' | 'submission_overdue' | 'verdict';
export type AccountEvent = 'deletion_requested' | 'account_erased';

export type PushEvent = Exclude<ReportEvent, 'submitted'>;
export type ReportMailEvent = Exclude<ReportEvent, 'confirmation_needed'>;
export type MailEvent = ReportMailEvent | AccountEvent;

/** A notice that has waited through an outage may have been overtaken by the report. */
export function isStillTrue(event: ReportEvent, report: Report): boolean {
  if (event === 'confirmation_needed') {
    return isOpen(report) && report.parties.filter(({ confirmedAt }) => confirmedAt).length === 1;
  }
  return event !== 'submission_overdue' || report.state === 'submitting';
}
