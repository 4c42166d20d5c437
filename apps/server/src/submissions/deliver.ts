import { backoff, fingerprintOf, instantAfter, MINUTE, SECOND } from '@tutanak/domain';
import { eq, lte } from 'drizzle-orm';
import { nationalIdOf } from '../auth/users.ts';
import { submissions } from '../db/schema/submissions.ts';
import type { Submission } from '../insurer/insurer-client.ts';
import { reportPdf } from '../pdf/report-pdf.ts';
import { mediaPath } from '../reports/files.ts';
import { loadReport, userIdOfParty } from '../reports/load.ts';
import type { Services } from '../services.ts';
import { recordAnswer, type QueuedSubmission } from './answers.ts';

const RETRY_DELAYS = { first: 5 * SECOND, longest: 10 * MINUTE };
const DELIVERIES_AT_ONCE = 8;

export async function deliverDueSubmissions(services: Services, now: Date): Promise<void> {
  const due = services.db
    .select()
    .from(submissions)
    .where(lte(submissions.nextAttemptAt, now.toISOString()))
    .orderBy(submissions.nextAttemptAt)
    .limit(DELIVERIES_AT_ONCE)
    .all();
  await Promise.all(due.map((queued) => deliver(services, queued, now)));
}

async function deliver(services: Services, queued: QueuedSubmission, now: Date): Promise<void> {
  const { db, insurer, log } = services;
  const { reportId } = queued;

  // The next attempt is booked first, so that dying in this one only delays the report.
  const attempts = queued.attempts + 1;
  db.update(submissions)
    .set({ attempts, nextAttemptAt: instantAfter(now, backoff(attempts, RETRY_DELAYS)) })
    .where(eq(submissions.reportId, reportId))
    .run();

  try {
    recordAnswer(services, queued, await insurer.submitReport(await assemble(services, reportId)));
  } catch (error) {
    log.warn({ err: error, reportId, attempts }, 'submission not delivered');
  }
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
