import { isOpen, otherRole, partyOf, type Report, type ReportView } from '@tutanak/domain';
import { and, eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { parties } from '../db/schema/reports.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { recordEdit, recordOutcome } from './changes.ts';
import { copyForCorrection, copyOwnWork } from './copies.ts';
import { eraseMediaItem } from './erasure.ts';
import { replaceJoinCode } from './invites.ts';
import { listReports } from './list.ts';
import { userIdOfParty, viewOpenReport, viewReport } from './load.ts';

/** Closes the report for both drivers. Each can still read it, with their photos and statement. */
export function withdrawReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    const { myRole } = report;
    if (report.state === 'withdrawn') return report;
    if (!isOpen(report)) throw new Refusal('report_closed');
    return { ...recordOutcome(services, reportId, { kind: 'withdrawn', by: myRole }), myRole };
  });
}

/** A removes B, or B leaves. Gives the report that the caller is left with. */
export function separateDrivers(services: Services, userId: string, reportId: string): ReportView {
  const report = viewOpenReport(services, userId, reportId);
  // Both signers must keep their way to the signed version. They can still withdraw.
  if (report.signing) throw new Refusal('report_signed');
  if (!partyOf(report, 'B')) return report;

  const leftWith = transact(services.db, () => {
    const draftOfB = moveOutSecondDriver(services, report);
    replaceJoinCode(services, reportId);
    return { A: recordEdit(services, reportId), B: draftOfB };
  });
  return { ...leftWith[report.myRole], myRole: 'A' };
}

/** Gives B's new draft. Call it inside a transaction. */
export function moveOutSecondDriver(services: Services, report: Report): Report {
  const draft = copyOwnWork(services, report, 'B', 'departure');
  eraseSecondDriver(services, report);
  return draft;
}

export function eraseSecondDriver(services: Services, { id, media }: Report): void {
  for (const item of media.filter(({ role }) => role === 'B'))
    eraseMediaItem(services, id, item.id);
  services.db
    .delete(parties)
    .where(and(eq(parties.reportId, id), eq(parties.role, 'B')))
    .run();
}

/** Whichever driver asks first makes the copy. The other is led to the same one. */
export function correctReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const rejected = viewReport(services, userId, reportId);
    if (rejected.state !== 'rejected') throw new Refusal('not_allowed');
    const { id } =
      listReports(services, userId).find(
        ({ origin, state }) =>
          origin?.kind === 'correction' && origin.reportId === reportId && state !== 'withdrawn',
      ) ?? startCorrection(services, rejected);
    return viewReport(services, userId, id);
  });
}

function startCorrection(services: Services, rejected: ReportView): Report {
  const otherIsErased = !userIdOfParty(services, rejected.id, otherRole(rejected.myRole));
  return otherIsErased
    ? copyOwnWork(services, rejected, rejected.myRole, 'correction')
    : copyForCorrection(services, rejected);
}
