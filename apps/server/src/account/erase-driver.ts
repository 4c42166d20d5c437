import { isOpen, otherRole, partyOf, type ReportView } from '@tutanak/domain';
import { keptReports } from '../db/schema/erasures.ts';
import { recordEdit, recordOutcome, updateParty, updateReport } from '../reports/changes.ts';
import { copyOwnWork } from '../reports/copies.ts';
import { eraseMediaItem, eraseReport } from '../reports/erasure.ts';
import { userIdOfParty } from '../reports/load.ts';
import { eraseSecondDriver } from '../reports/separation.ts';
import type { Services } from '../services.ts';
import { loadSignedVersion } from '../signing/load.ts';

/** Takes the driver whose view this is out of the report, and leaves the other what is theirs. */
export function eraseDriverFrom(services: Services, report: ReportView): void {
  const { id, myRole } = report;
  // A submitted report stays whole until its retention period ends.
  if ('submittedAt' in report.outcome) return;
  if (report.signing) return keepOnlyWhatWasSigned(services, report);
  if (!userIdOfParty(services, id, otherRole(myRole))) return eraseReport(services, id);

  if (myRole === 'B') {
    eraseSecondDriver(services, report);
    recordEdit(services, id);
  } else {
    copyOwnWork(services, report, 'B', 'departure');
    eraseReport(services, id);
  }
}

/** The signed version may be the other driver's only proof of what was agreed. */
function keepOnlyWhatWasSigned(services: Services, report: ReportView): void {
  const { id: reportId, myRole, createdAt } = report;
  revertToSigned(services, report);
  services.db
    .insert(keptReports)
    .values({ reportId, since: createdAt })
    .onConflictDoNothing()
    .run();

  recordEdit(services, reportId);
  if (isOpen(report)) recordOutcome(services, reportId, { kind: 'withdrawn', by: myRole });
}

function revertToSigned(services: Services, { id: reportId, myRole, media }: ReportView): void {
  const { content } = loadSignedVersion(services, reportId);
  // B's name goes back to the one that was typed, which nobody has verified.
  updateParty(services, reportId, myRole, {
    ...partyOf(content, myRole),
    verified: myRole === 'A',
  });
  if (myRole === 'A') updateReport(services, reportId, { scene: content.scene });

  for (const { id, role } of media) {
    const wasSigned = content.media.some((signed) => signed.id === id);
    if (role === myRole && !wasSigned) eraseMediaItem(services, { reportId, mediaId: id });
  }
}
