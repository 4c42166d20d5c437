import { backoff, fingerprintOf, instantAfter, MINUTE, SECOND } from '@tutanak/domain';
import { eq, lte, sql } from 'drizzle-orm';
import { nationalIdOf } from '../auth/users.ts';
import { prepared } from '../db/database.ts';
import { submissions } from '../db/schema/submissions.ts';
import type { Submission } from '../insurer/insurer-client.ts';
import { reportPdf } from '../pdf/pdfs.ts';
import { mediaPath } from '../report-store/files.ts';
import { loadReport, userIdOfParty } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { recordAnswer } from './answers.ts';

const RETRY_DELAYS = { first: 5 * SECOND, longest: 10 * MINUTE };
export const DELIVERIES_AT_ONCE = 8;

const longestWaiting = prepared((db) =>
  db
    .select()
    .from(submissions)
    .where(lte(submissions.nextAttemptAt, sql.placeholder('now')))
    .orderBy(submissions.nextAttemptAt)
    .limit(DELIVERIES_AT_ONCE)
    .prepare(),
);

/** The ids of the reports being sent. A large one may take longer than its retry delay. */
const underWay = new Set<string>();

export async function deliverNextSubmission(services: Services, now: Date): Promise<void> {
  const { db, insurer, log } = services;
  const queued = longestWaiting(db)
    .all({ now: now.toISOString() })
    .find(({ reportId }) => !underWay.has(reportId));
  if (!queued) return;

  const { reportId } = queued;
  const attempts = queued.attempts + 1;
  // Booked first, so that dying in this attempt only delays the report.
  bookNextAttempt(services, reportId, attempts);
  underWay.add(reportId);
  try {
    recordAnswer(services, queued, await insurer.submitReport(await assemble(services, reportId)));
  } catch (error) {
    log.warn({ err: error, reportId, attempts }, 'submission not delivered');
    // Counted from now, or a report that timed out would come straight back to the queue's head.
    bookNextAttempt(services, reportId, attempts);
  } finally {
    underWay.delete(reportId);
  }
}

function bookNextAttempt({ db, now }: Services, reportId: string, attempts: number): void {
  db.update(submissions)
    .set({ attempts, nextAttemptAt: instantAfter(now(), backoff(attempts, RETRY_DELAYS)) })
    .where(eq(submissions.reportId, reportId))
    .run();
}

async function assemble(services: Services, reportId: string): Promise<Submission> {
  const report = loadReport(services, reportId);
  const parties = report.parties.map(async (party) => {
    const userId = userIdOfParty(services, reportId, party.role);
    return { ...party, nationalId: userId ? await nationalIdOf(services, userId) : null };
  });
  return {
    reportId,
    fingerprint: fingerprintOf(report),
    scene: report.scene,
    parties: await Promise.all(parties),
    pdf: await reportPdf(services, report),
    media: report.media.map((item) => ({ ...item, path: mediaPath(services, reportId, item.id) })),
  };
}
