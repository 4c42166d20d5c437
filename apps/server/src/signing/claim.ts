import { isOpen, type ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { Refusal } from '../http/refusal.ts';
import { recordEdit, recordProgress, updateParty } from '../report-store/changes.ts';
import { loadReport, userIdOfParty, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

/** Makes the caller driver B, if theirs is the identity number that was entered at the signing. */
export function claimReport(services: Services, userId: string, reportId: string): ReportView {
  const { db } = services;
  const ofReport = eq(signedVersions.reportId, reportId);
  return transact(db, () => {
    const signed = db
      .select({ claimantHash: signedVersions.claimantHash })
      .from(signedVersions)
      .where(ofReport)
      .get();
    if (!signed) throw new Refusal('report_not_arrived');
    if (userIdOfParty(services, reportId, 'A') === userId) throw new Refusal('own_report');
    if (userIdOfParty(services, reportId, 'B') === userId) {
      return viewReport(services, userId, reportId);
    }
    const { nationalIdHash, fullName } = loadUser(services, userId);
    if (nationalIdHash !== signed.claimantHash) throw new Refusal('not_the_signer');
    // The hash has done its job, and the report may outlive B's account.
    db.update(signedVersions).set({ claimantHash: null }).where(ofReport).run();

    // A closed report stays as it is. The claim then only lets B read it and what they signed.
    if (!isOpen(loadReport(services, reportId))) {
      updateParty(services, reportId, 'B', { userId });
      return { ...recordProgress(services, reportId), myRole: 'B' };
    }
    updateParty(services, reportId, 'B', { userId, fullName, verified: true });
    return { ...recordEdit(services, reportId), myRole: 'B' };
  });
}
