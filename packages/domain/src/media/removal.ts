import type { MediaItem } from '../report/media.ts';
import { isOpen, type ReportView } from '../report/report.ts';
import { wasSignedFor } from '../report/signed-version.ts';

/**
 * Why a driver may not take an item out of the report. They may remove their own, and drop one of
 * the other's that has not arrived. What was signed for goes only if its owner cannot send it.
 */
export function removalRefusal(
  report: Pick<ReportView, 'myRole' | 'outcome' | 'signing'>,
  item: Pick<MediaItem, 'id' | 'role' | 'status'>,
): 'report_closed' | 'not_allowed' | 'report_signed' | null {
  const isOwn = item.role === report.myRole;
  const hasArrived = item.status === 'uploaded';
  if (!isOpen(report)) return 'report_closed';
  if (!isOwn && hasArrived) return 'not_allowed';
  if (isOwn && !hasArrived) return null;
  return wasSignedFor(report, item.id) ? 'report_signed' : null;
}
