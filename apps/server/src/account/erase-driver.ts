import {
  isOpen,
  otherRole,
  partyOf,
  wasSignedFor,
  type ReportContent,
  type ReportView,
} from '@tutanak/domain';
import { recordEdit, recordOutcome, updateParty, updateReport } from '../report-store/changes.ts';
import { eraseMediaItem, eraseReport } from '../report-store/erasure.ts';
import { userIdOfParty } from '../report-store/load.ts';
import { copyOwnWork } from '../reports/copies.ts';
import { eraseSecondDriver } from '../reports/separation.ts';
import type { Services } from '../services.ts';

/** Takes the driver whose view this is out of the report, and leaves the other what is theirs. */
export function eraseDriverFrom(services: Services, report: ReportView): void {
  const { id, myRole } = report;
  // A submitted report stays whole until its retention period ends.
  if ('submittedAt' in report.outcome) return;
  // A guest never wrote to it through this account.
  if (!partyOf(report, myRole)?.verified) return;
  if (report.signing) return keepOnlyWhatWasSigned(services, report, report.signing.content);
  if (!userIdOfParty(services, id, otherRole(myRole))) return eraseReport(services, id, 'deleted');

  if (myRole === 'B') {
    eraseSecondDriver(services, report);
    recordEdit(services, id);
  } else {
    copyOwnWork(services, report, 'B', { kind: 'departure', reportId: id, because: 'withdrawn' });
    eraseReport(services, id, 'departed');
  }
}

/** The signed version may be the other driver's only proof of what was agreed. */
function keepOnlyWhatWasSigned(
  services: Services,
  report: ReportView,
  signed: ReportContent,
): void {
  const { id: reportId, myRole } = report;
  revertTo(services, report, signed);

  recordEdit(services, reportId);
  if (isOpen(report)) recordOutcome(services, reportId, { kind: 'withdrawn', by: myRole });
}

function revertTo(services: Services, report: ReportView, signed: ReportContent): void {
  const { id: reportId, myRole } = report;
  if (myRole === 'A') {
    updateParty(services, reportId, 'A', { section: partyOf(signed, 'A')?.section });
    updateReport(services, reportId, { scene: signed.scene });
  } else {
    // B's name goes back to the one that was typed, which nobody has verified.
    updateParty(services, reportId, 'B', { ...partyOf(signed, 'B'), verified: false });
  }

  const added = report.media.filter(({ id, role }) => role === myRole && !wasSignedFor(report, id));
  for (const { id } of added) eraseMediaItem(services, { reportId, mediaId: id });
}
