import { DAY, instantAfter, type Instant } from '@tutanak/domain';
import { and, eq, isNull, lte, or } from 'drizzle-orm';
import { eraseForGood } from '../db/erase-for-good.ts';
import { readMark, setMark } from '../db/marks.ts';
import { reports } from '../db/schema/reports.ts';
import { submissions, verdicts } from '../db/schema/submissions.ts';
import { eraseReport } from '../report-store/erasure.ts';
import type { Services } from '../services.ts';

const REPORTS_AT_ONCE = 10;

// A running server erases each report within seconds of its time. A report that is long overdue, or
// days' worth of them at once, means a wrong clock or a mistyped RETENTION_YEARS.
const SUSPICIOUS = { overdueBy: 14 * DAY, count: 10_000 };

export function eraseReportsPastRetention(services: Services, now: Date): void {
  const { db, log } = services;
  const due = reportsKeptSince(services, cutOff(services, now), { limit: REPORTS_AT_ONCE });
  if (due.length === 0 || isErasureHeld(services, now)) return;

  eraseForGood(db, () => {
    for (const { reportId, insurerRef } of due) {
      eraseReport(services, reportId, 'expired');
      if (insurerRef) db.delete(verdicts).where(eq(verdicts.insurerRef, insurerRef)).run();
    }
  });
  log.info({ count: due.length }, 'reports past their retention period erased');
}

export function isErasureHeld(services: Services, now: Date): boolean {
  const before = cutOff(services, now);
  const longBefore = instantAfter(before, -SUSPICIOUS.overdueBy);
  if ((readMark(services.db, 'erasure_allowed') ?? '') >= longBefore) return false;
  return (
    reportsKeptSince(services, longBefore, { limit: 1 }).length > 0 ||
    reportsKeptSince(services, before, { limit: 1, offset: SUSPICIOUS.count }).length > 0
  );
}

/** Gives the time before which reports will be erased. */
export function allowErasure(services: Services): Instant {
  const before = cutOff(services, services.now());
  setMark(services.db, 'erasure_allowed', before);
  return before;
}

export function cutOff({ settings }: Services, now: Date): Instant {
  const periodAgo = new Date(now);
  periodAgo.setUTCFullYear(now.getUTCFullYear() - settings.retentionYears);
  return periodAgo.toISOString();
}

/** The period runs from Submit, or from the start for a report that was never submitted. */
function reportsKeptSince(
  { db }: Services,
  since: Instant,
  { limit, offset = 0 }: { limit: number; offset?: number },
): { reportId: string; insurerRef: string | null }[] {
  const { submittedAt, insurerRef } = submissions;
  return db
    .select({ reportId: reports.id, insurerRef })
    .from(reports)
    .leftJoin(submissions, eq(submissions.reportId, reports.id))
    .where(and(lte(reports.createdAt, since), or(isNull(submittedAt), lte(submittedAt, since))))
    .limit(limit)
    .offset(offset)
    .all();
}
