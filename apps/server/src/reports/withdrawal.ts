import type { ReportView } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { requirePermission } from '../http/refusal.ts';
import { recordOutcome } from '../report-store/changes.ts';
import { viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

/** Closes the report for both drivers. Each can still read it, with their photos and statement. */
export function withdrawReport(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    const { myRole } = report;
    if (report.state === 'withdrawn') return report;
    requirePermission(report, 'withdraw');

    return { ...recordOutcome(services, reportId, { kind: 'withdrawn', by: myRole }), myRole };
  });
}
