import {
  isSame,
  isSameName,
  partyOf,
  type Report,
  type ReportContent,
  type ReportView,
  type Role,
} from '@tutanak/domain';
import { and, eq } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { parties } from '../db/schema/reports.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { users } from '../db/schema/users.ts';
import { requirePermission } from '../http/refusal.ts';
import { raiseAlert } from '../monitoring/report-failure.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordProgress, updateParty, updateReport } from '../report-store/changes.ts';
import { addToHistory } from '../report-store/history.ts';
import { userIdOfParty, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { copyOwnWork } from './copies.ts';
import { moveOutSecondDriver } from './separation.ts';

/** Makes the guest driver B. Whoever had joined on their own phone loses nothing that they wrote there. */
export function seatGuest(
  services: Services,
  report: Report,
  guest: ReportContent['parties'][number],
  signed: ReportContent,
  guestIdHash: string | null,
): void {
  const { id: reportId } = report;
  const joinedUserId = userIdOfParty(services, reportId, 'B');
  if (joinedUserId && loadUser(services, joinedUserId).nationalIdHash !== guestIdHash) {
    moveOutSecondDriver(services, report, 'removed');
  } else if (joinedUserId) {
    keepUnsignedWork(services, report, 'B', signed);
  }

  const party = { ...guest, reportId, verified: false };
  services.db
    .insert(parties)
    .values(party)
    .onConflictDoUpdate({ target: [parties.reportId, parties.role], set: party })
    .run();
}

/** What a driver has in the report beyond what was signed goes into a report of their own. */
export function keepUnsignedWork(
  services: Services,
  report: Report,
  role: Role,
  signed: ReportContent,
): void {
  const isWhollySigned =
    isSame(partyOf(report, role)?.section, partyOf(signed, role)?.section) &&
    report.media.every(
      (item) => item.role !== role || signed.media.some(({ id }) => id === item.id),
    );
  if (!isWhollySigned)
    copyOwnWork(services, report, role, {
      kind: 'departure',
      reportId: report.id,
      because: 'signed',
    });
}

/** A typed number may be a stranger's. So a report shows in an account only if the name matches too. */
export function showReportsToGuest(services: Services, guestIdHash: string): void {
  const { db } = services;
  const waiting = db
    .select({
      reportId: parties.reportId,
      typedName: parties.fullName,
      joinedUserId: parties.userId,
      userId: users.id,
      fullName: users.fullName,
    })
    .from(signedVersions)
    .innerJoin(parties, and(eq(parties.reportId, signedVersions.reportId), eq(parties.role, 'B')))
    .innerJoin(users, eq(users.nationalIdHash, signedVersions.guestIdHash))
    .where(eq(signedVersions.guestIdHash, guestIdHash))
    .all();

  for (const { reportId, typedName, joinedUserId, userId, fullName } of waiting) {
    if (joinedUserId !== userId && !isSameName(typedName, fullName)) continue;
    transact(db, () => {
      // The hash has done its job, and the report may outlive the guest's account.
      db.update(signedVersions)
        .set({ guestIdHash: null })
        .where(eq(signedVersions.reportId, reportId))
        .run();
      updateParty(services, reportId, 'B', { userId });
      addToHistory(services, reportId, 'shown in the guest’s account');
      queueNotice(services, 'signed_on_other_phone', reportId, ['B']);
    });
  }
}

/** "This was not me". */
export function disputeSigning(services: Services, userId: string, reportId: string): ReportView {
  const report = viewReport(services, userId, reportId);
  requirePermission(report, 'dispute');
  const { signing } = report;
  if (!signing || signing.notes.includes('guest_disputes')) return report;

  transact(services.db, () => {
    updateReport(services, reportId, {
      signing: { ...signing, notes: [...signing.notes, 'guest_disputes'] },
    });
    addToHistory(services, reportId, 'the guest says that they did not sign');
    recordProgress(services, reportId);
  });
  raiseAlert(
    services,
    'signing_disputed',
    `The guest of report ${reportId} says that they did not sign it.`,
  );
  return viewReport(services, userId, reportId);
}
