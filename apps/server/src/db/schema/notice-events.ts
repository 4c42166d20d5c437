export type PushEvent =
  | 'confirmation_needed'
  | 'other_driver_gone'
  | 'signed_on_other_phone'
  | 'submission_overdue'
  | 'verdict';
export type ReportMailEvent =
  'signed_on_other_phone' | 'submitted' | 'submission_overdue' | 'verdict';
export type AccountEvent = 'deletion_requested' | 'account_erased';

export type ReportEvent = PushEvent | ReportMailEvent;
export type MailEvent = ReportMailEvent | AccountEvent;
