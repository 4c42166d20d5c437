import { partyOf, type ReportView } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { requirePermission } from '../http/refusal.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordOutcome } from '../report-store/changes.ts';
import { viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { moveOutSecondDriver } from './separation.ts';

/** Driver A closes the report. B's work moves into a report of B's own. */
export function withdrawReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    const { myRole } = report;
    if (report.state === 'withdrawn') return report;
    requirePermission(report, 'withdraw');

    // Both signers must keep their way to a signed version.
    if (partyOf(report, 'B')?.verified && !report.signing) {
      const reportOfB = moveOutSecondDriver(services, report, 'withdrawn');
      queueNotice(services, 'other_driver_gone', reportOfB.id, ['A']);
    }
    return { ...recordOutcome(services, reportId, { kind: 'withdrawn', by: myRole }), myRole };
  });
}
