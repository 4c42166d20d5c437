import { isOpen, otherRole, partyOf, type ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { keptReports } from '../db/schema/erasures.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { recordEdit, recordOutcome, updateParty } from '../reports/changes.ts';
import { copyOwnWork } from '../reports/copies.ts';
import { userIdOfParty } from '../reports/load.ts';
import { eraseSecondDriver } from '../reports/ways-out.ts';
import type { Services } from '../services.ts';
import { eraseMediaItem, eraseReport } from '../reports/erasure.ts';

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
  const { db } = services;
  const { id, myRole, createdAt } = report;
  const ofReport = eq(signedVersions.reportId, id);
  const signed = db.select().from(signedVersions).where(ofReport).get();
  const asSigned = signed && partyOf(signed.version.content, myRole);
  if (!asSigned) throw new Error(`Report ${id} has lost its signed version.`);

  updateParty(services, id, myRole, asSigned);
  eraseUnsignedMedia(services, report);
  if (myRole === 'B') db.update(signedVersions).set({ claimantHash: null }).where(ofReport).run();
  db.insert(keptReports).values({ reportId: id, since: createdAt }).onConflictDoNothing().run();
  recordEdit(services, id);
  if (isOpen(report)) recordOutcome(services, id, { kind: 'withdrawn', by: myRole });
}

function eraseUnsignedMedia(services: Services, { id, media, myRole, signing }: ReportView): void {
  const items = media.filter(
    (item) => item.role === myRole && !signing?.mediaIds.includes(item.id),
  );
  for (const item of items) eraseMediaItem(services, id, item.id);
}
