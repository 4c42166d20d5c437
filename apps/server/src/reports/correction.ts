import { otherRole, partyOf, type Report, type ReportView } from '@tutanak/domain';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import { requirePermission } from '../http/refusal.ts';
import { requireQuota, spendQuota } from '../quotas/quotas.ts';
import { userIdOfParty, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { copyForCorrection, copyOwnWork } from './copies.ts';
import { NEW_REPORTS } from './drafts.ts';

/** Whichever driver asks first makes the copy. The other is led to the same one. */
export function correctReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const rejected = viewReport(services, userId, reportId);
    requirePermission(rejected, 'correct');

    const begun = findCorrection(services, userId, reportId);
    const { id } = begun ?? startCorrection(services, userId, rejected);
    return viewReport(services, userId, id);
  });
}

function findCorrection(
  { db }: Services,
  userId: string,
  rejectedId: string,
): Pick<Report, 'id'> | undefined {
  const isLiveCopy = and(isNotNull(reports.origin), ne(reports.state, 'withdrawn'));
  return db
    .select({ id: reports.id, origin: reports.origin })
    .from(parties)
    .innerJoin(reports, eq(reports.id, parties.reportId))
    .where(and(eq(parties.userId, userId), isLiveCopy))
    .all()
    .find(({ origin }) => origin?.kind === 'correction' && origin.reportId === rejectedId);
}

function startCorrection(services: Services, userId: string, rejected: ReportView): Report {
  // Each copy lands in the other driver's list too.
  requireQuota(services, userId, NEW_REPORTS);
  spendQuota(services, userId, NEW_REPORTS);

  const other = otherRole(rejected.myRole);
  const otherIsErased =
    partyOf(rejected, other)?.verified && !userIdOfParty(services, rejected.id, other);
  return otherIsErased
    ? copyOwnWork(services, rejected, rejected.myRole, {
        kind: 'correction',
        reportId: rejected.id,
      })
    : copyForCorrection(services, rejected);
}
