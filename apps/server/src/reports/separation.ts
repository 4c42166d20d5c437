import { partyOf, type Report, type ReportView } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { parties } from '../db/schema/reports.ts';
import { requirePermission } from '../http/refusal.ts';
import { recordEdit } from '../report-store/changes.ts';
import { eraseMediaItem } from '../report-store/erasure.ts';
import { markGone } from '../report-store/gone.ts';
import { addToHistory } from '../report-store/history.ts';
import { isParty, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { copyOwnWork } from './copies.ts';
import { replaceJoinCode } from './invites.ts';

/** A removes B, or B leaves. Gives the report that the caller is left with. */
export function separateDrivers(services: Services, userId: string, reportId: string): ReportView {
  const report = viewReport(services, userId, reportId);
  if (!partyOf(report, 'B')) return report;
  requirePermission(report, 'separate');

  const leftWith = transact(services.db, () => {
    const reportOfB = moveOutSecondDriver(services, report);
    replaceJoinCode(services, reportId);
    return { A: recordEdit(services, reportId), B: reportOfB };
  });
  return { ...leftWith[report.myRole], myRole: 'A' };
}

/** Gives B's new report. Call it inside a transaction. */
export function moveOutSecondDriver(services: Services, report: Report): Report {
  const reportOfB = copyOwnWork(services, report, 'B', 'departure');
  eraseSecondDriver(services, report);
  return reportOfB;
}

export function eraseSecondDriver(services: Services, { id: reportId, media }: Report): void {
  for (const { id, role } of media) {
    if (role === 'B') eraseMediaItem(services, { reportId, mediaId: id });
  }
  markGone(services, reportId, ['B'], 'departed');
  addToHistory(services, reportId, 'driver B is no longer a party');
  services.db.delete(parties).where(isParty(reportId, 'B')).run();
}
