export type ReportEvent = 'confirmation_needed' | 'submitted' | 'submission_overdue' | 'verdict';
export type AccountEvent = 'deletion_requested' | 'account_erased';

export type PushEvent = Exclude<ReportEvent, 'submitted'>;
export type ReportMailEvent = Exclude<ReportEvent, 'confirmation_needed'>;
export type MailEvent = ReportMailEvent | AccountEvent;
