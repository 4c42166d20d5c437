import type { ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { parties } from '../db/schema/reports.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

/** Every report that the user is a party to, whole. */
export function reportsOf(services: Services, userId: string): ReportView[] {
  return services.db
    .select({ reportId: parties.reportId, myRole: parties.role })
    .from(parties)
    .where(eq(parties.userId, userId))
    .all()
    .map(({ reportId, myRole }) => ({ ...loadReport(services, reportId), myRole }));
}
