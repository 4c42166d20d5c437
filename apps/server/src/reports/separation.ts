import {
  BLANK_SECTION,
  partyOf,
  type DepartureReason,
  type FormerDriver,
  type Party,
  type Report,
  type ReportView,
} from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { parties } from '../db/schema/reports.ts';
import { requirePermission } from '../http/refusal.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordEdit, updateReport } from '../report-store/changes.ts';
import { eraseMediaItem } from '../report-store/erasure.ts';
import { markGone } from '../report-store/gone.ts';
import { addToHistory } from '../report-store/history.ts';
import { isParty, loadReport, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { copyOwnWork } from './copies.ts';
import { replaceJoinCode } from './invites.ts';

/** A removes B, or B leaves. Gives the report that the caller is left with. */
export function separateDrivers(services: Services, userId: string, reportId: string): ReportView {
  const report = viewReport(services, userId, reportId);
  if (!partyOf(report, 'B')) return report;
  requirePermission(report, 'separate');

  const leftWith = transact(services.db, () => {
    const reportOfB = moveOutSecondDriver(
      services,
      report,
      report.myRole === 'A' ? 'removed' : 'left',
    );
    if (report.myRole === 'B') queueNotice(services, 'other_driver_gone', reportId, ['A']);
    replaceJoinCode(services, reportId);
    return { A: recordEdit(services, reportId), B: reportOfB };
  });
  return { ...leftWith[report.myRole], myRole: 'A' };
}

/** Gives B's new report. Call it inside a transaction. */
export function moveOutSecondDriver(
  services: Services,
  report: Report,
  because: DepartureReason,
): Report {
  const { id } = copyOwnWork(services, report, 'B', {
    kind: 'departure',
    reportId: report.id,
    because,
  });
  // Someone who was removed is the wrong person, so then neither keeps anything of the other.
  if (because === 'left' || because === 'withdrawn') {
    updateReport(services, id, { formerDriver: whatIsKeptOf(partyOf(report, 'A')) });
    updateReport(services, report.id, { formerDriver: whatIsKeptOf(partyOf(report, 'B')) });
  }
  eraseSecondDriver(services, report);
  return loadReport(services, id);
}

function whatIsKeptOf(party: Party | undefined): FormerDriver | null {
  if (!party) return null;
  const { insurerName, policyNo } = party.role === 'A' ? party.section : BLANK_SECTION;
  return { fullName: party.fullName, plate: party.section.plate, insurerName, policyNo };
}

export function eraseSecondDriver(services: Services, { id: reportId, media }: Report): void {
  for (const { id, role } of media) {
    if (role === 'B') eraseMediaItem(services, { reportId, mediaId: id });
  }
  markGone(services, reportId, ['B'], 'departed');
  addToHistory(services, reportId, 'driver B is no longer a party');
  services.db.delete(parties).where(isParty(reportId, 'B')).run();
}
