import { hasConfirmed, isOpen, otherRole, type ReportView } from '@tutanak/domain';
import type { ReportEvent } from '../db/schema/notice-events.ts';
import { loadReport, roleOf } from '../report-store/load.ts';
import type { Services } from '../services.ts';

interface ReportNotice {
  event: ReportEvent;
  userId: string;
  reportId: string;
}

/** A notice that has waited through an outage may have been overtaken by the report. */
export function isStillTrue(
  services: Services,
  { event, userId, reportId }: ReportNotice,
): boolean {
  const myRole = roleOf(services, userId, reportId);
  if (!myRole) return false;

  const report = { ...loadReport(services, reportId), myRole };
  if (event === 'confirmation_needed') return lacksOnlyMyConfirmation(report);
  if (event === 'submission_overdue') return report.state === 'submitting';
  return true;
}

function lacksOnlyMyConfirmation(report: ReportView): boolean {
  const { myRole } = report;
  return isOpen(report) && !hasConfirmed(report, myRole) && hasConfirmed(report, otherRole(myRole));
}
