import { eq, lte } from 'drizzle-orm';
import { eraseForGood } from '../db/database.ts';
import { keptReports } from '../db/schema/erasures.ts';
import { submissions, verdicts } from '../db/schema/submissions.ts';
import { eraseReport } from '../report-store/erasure.ts';
import type { Services } from '../services.ts';

const REPORTS_AT_ONCE = 10;

export function eraseReportsPastRetention(services: Services, now: Date): void {
  const { db, settings } = services;
  const periodAgo = new Date(now);
  periodAgo.setUTCFullYear(now.getUTCFullYear() - settings.retentionYears);

  const submitted = db
    .select()
    .from(submissions)
    .where(lte(submissions.submittedAt, periodAgo.toISOString()))
    .limit(REPORTS_AT_ONCE)
    .all();
  const signed = db
    .select()
    .from(keptReports)
    .where(lte(keptReports.since, periodAgo.toISOString()))
    .limit(REPORTS_AT_ONCE)
    .all();
  if (submitted.length + signed.length === 0) return;

  eraseForGood(db, () => {
    for (const { reportId } of [...submitted, ...signed]) eraseReport(services, reportId);
    for (const { insurerRef } of submitted) {
      if (insurerRef) db.delete(verdicts).where(eq(verdicts.insurerRef, insurerRef)).run();
    }
  });
}
