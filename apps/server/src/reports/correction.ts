import { may, otherRole, partyOf, ROLES, type Report, type ReportView } from '@tutanak/domain';
import { and, eq, isNotNull, ne } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import { Refusal, requirePermission } from '../http/refusal.ts';
import { requireQuota, spendQuota } from '../quotas/quotas.ts';
import { updateReport } from '../report-store/changes.ts';
import { roleOf, userIdOfParty, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { copyForCorrection, copyOwnWork } from './copies.ts';
import { NEW_REPORTS } from './drafts.ts';

/** Whichever driver asks first makes the copy. The other is led to the same one. */
export function correctReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const rejected = viewReport(services, userId, reportId);
    if (may(rejected, 'goOnAlone')) return goOnAlone(services, userId, rejected);
    requirePermission(rejected, 'correct');

    const [begun] = ROLES.flatMap((role) => {
      const driverId = userIdOfParty(services, reportId, role);
      return (driverId && findCopy(services, driverId, reportId)) || [];
    });
    // A driver who has left the copy gets back in by its code.
    if (begun && !roleOf(services, userId, begun.id)) throw new Refusal('not_allowed');
    const { id } = begun ?? startCorrection(services, userId, rejected);
    return viewReport(services, userId, id);
  });
}

function goOnAlone(services: Services, userId: string, withdrawn: ReportView): ReportView {
  const begun = findCopy(services, userId, withdrawn.id);
  if (begun) return viewReport(services, userId, begun.id);

  requireQuota(services, userId, NEW_REPORTS);
  spendQuota(services, userId, NEW_REPORTS);
  const origin = { kind: 'departure', reportId: withdrawn.id, because: 'went_on' } as const;
  const { id } = copyOwnWork(
    services,
    { ...withdrawn, outcome: { kind: 'open' } },
    withdrawn.myRole,
    origin,
  );
  updateReport(services, id, { formerDriver: withdrawn.formerDriver });
  return viewReport(services, userId, id);
}

function findCopy(
  { db }: Services,
  userId: string,
  closedId: string,
): Pick<Report, 'id'> | undefined {
  const isLiveCopy = and(isNotNull(reports.origin), ne(reports.state, 'withdrawn'));
  return db
    .select({ id: reports.id, origin: reports.origin })
    .from(parties)
    .innerJoin(reports, eq(reports.id, parties.reportId))
    .where(and(eq(parties.userId, userId), isLiveCopy))
    .all()
    .find(
      ({ origin }) =>
        origin?.reportId === closedId &&
        (origin.kind === 'correction' || origin.because === 'went_on'),
    );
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
