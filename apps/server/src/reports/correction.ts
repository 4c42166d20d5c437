import { otherRole, type Report, type ReportView } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';
import { copyForCorrection, copyOwnWork } from './copies.ts';
import { NEW_REPORTS } from './drafts.ts';
import { listReports } from './list.ts';
import { userIdOfParty, viewReport } from './load.ts';

/** Whichever driver asks first makes the copy. The other is led to the same one. */
export function correctReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const rejected = viewReport(services, userId, reportId);
    if (rejected.state !== 'rejected') throw new Refusal('not_allowed');

    const begun = listReports(services, userId).find(
      ({ origin, state }) =>
        origin?.kind === 'correction' && origin.reportId === reportId && state !== 'withdrawn',
    );
    const { id } = begun ?? startCorrection(services, userId, rejected);
    return viewReport(services, userId, id);
  });
}

function startCorrection(services: Services, userId: string, rejected: ReportView): Report {
  // Each copy lands in the other driver's list too.
  requireQuota(services, userId, NEW_REPORTS);
  spendQuota(services, userId, NEW_REPORTS);

  const otherIsErased = !userIdOfParty(services, rejected.id, otherRole(rejected.myRole));
  return otherIsErased
    ? copyOwnWork(services, rejected, rejected.myRole, 'correction')
    : copyForCorrection(services, rejected);
}
