import type { Role } from '@tutanak/domain';
import type { Services } from '../services.ts';

export type ReportEvent = 'confirmation_needed' | 'submitted' | 'submission_overdue' | 'verdict';

/** Call it inside the transaction that caused the event. */
export function queueNotice(
  _services: Services,
  _event: ReportEvent,
  _reportId: string,
  _roles: readonly Role[],
): void {}
