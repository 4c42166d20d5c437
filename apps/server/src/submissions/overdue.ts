import { ROLES } from '@tutanak/domain';
import { eq, lte } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { submissions } from '../db/schema/submissions.ts';
import { queueNotice } from '../notices/queue.ts';
import type { Services } from '../services.ts';

const REPORTS_AT_ONCE = 20;

/** Tells both drivers, once. Delivery goes on being tried. */
export function tellOfOverdueSubmissions(services: Services, now: Date): void {
  const { db } = services;
  const overdue = db
    .select({ reportId: submissions.reportId })
    .from(submissions)
    .where(lte(submissions.alertAt, now.toISOString()))
    .limit(REPORTS_AT_ONCE)
    .all();

  for (const { reportId } of overdue) {
    transact(db, () => {
      db.update(submissions).set({ alertAt: null }).where(eq(submissions.reportId, reportId)).run();
      queueNotice(services, 'submission_overdue', reportId, ROLES);
    });
  }
}
