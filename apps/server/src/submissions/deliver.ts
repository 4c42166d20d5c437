import { backoff, instantAfter, MINUTE, SECOND, type Role } from '@tutanak/domain';
import { eq, lte, sql } from 'drizzle-orm';
import { nationalIdOf } from '../auth/users.ts';
import { prepared } from '../db/database.ts';
import { submissions } from '../db/schema/submissions.ts';
import type { Submission } from '../insurer/insurer-client.ts';
import { insurerReportOf } from '../insurer/insurer-report.ts';
import { reportFailure } from '../monitoring/report-failure.ts';
import { reportPdf } from '../pdf/pdfs.ts';
import { mediaPath } from '../report-store/files.ts';
import { loadReport, userIdOfParty } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { recordAnswer } from './answers.ts';
import type { QueuedSubmission } from './queue.ts';

const RETRY_DELAYS = { first: 5 * SECOND, longest: 10 * MINUTE };
const MOST_AT_ONCE = 8;

const longestWaiting = prepared((db) =>
  db
    .select()
    .from(submissions)
    .where(lte(submissions.nextAttemptAt, sql.placeholder('now')))
    .orderBy(submissions.nextAttemptAt)
    .limit(MOST_AT_ONCE)
    .prepare(),
);

/** Sends submitted reports to the insurer, several at a time. */
export class Deliveries {
  /** By report. A large one may take longer than its retry delay, and must not be sent twice. */
  readonly #underWay = new Map<string, Promise<void>>();
  readonly #services: Services;

  constructor(services: Services) {
    this.#services = services;
  }

  /** Starts as many as there is room for, and waits for none. */
  startDue(now: Date): void {
    const services = this.#services;
    const due = longestWaiting(services.db)
      .all({ now: now.toISOString() })
      .filter(({ reportId }) => !this.#underWay.has(reportId));
    for (const queued of due.slice(0, MOST_AT_ONCE - this.#underWay.size)) {
      // Booked first, so that dying in this attempt only delays the report.
      bookNextAttempt(services, queued);
      const delivery = deliver(services, queued)
        .catch((error: unknown) => reportFailure(services, error, null))
        .finally(() => this.#underWay.delete(queued.reportId));
      this.#underWay.set(queued.reportId, delivery);
    }
  }

  async finished(): Promise<void> {
    await Promise.all(this.#underWay.values());
  }
}

async function deliver(services: Services, queued: QueuedSubmission): Promise<void> {
  const { insurer, log } = services;
  const { reportId } = queued;
  try {
    recordAnswer(services, queued, await insurer.submitReport(await assemble(services, reportId)));
  } catch (error) {
    log.warn({ err: error, reportId, attempts: queued.attempts + 1 }, 'submission not delivered');
    // Counted from now, or a report that timed out would come straight back to the queue's head.
    bookNextAttempt(services, queued);
  }
}

function bookNextAttempt({ db, now }: Services, queued: QueuedSubmission): void {
  const attempts = queued.attempts + 1;
  db.update(submissions)
    .set({ attempts, nextAttemptAt: instantAfter(now(), backoff(attempts, RETRY_DELAYS)) })
    .where(eq(submissions.reportId, queued.reportId))
    .run();
}

async function assemble(services: Services, reportId: string): Promise<Submission> {
  async function nationalId(role: Role): Promise<string | null> {
    const userId = userIdOfParty(services, reportId, role);
    return userId ? nationalIdOf(services, userId) : null;
  }

  const report = loadReport(services, reportId);
  return {
    report: insurerReportOf(report, { A: await nationalId('A'), B: await nationalId('B') }),
    pdf: await reportPdf(services, report),
    files: report.media.map(({ id, kind }) => ({
      id,
      kind,
      path: mediaPath(services, reportId, id),
    })),
  };
}
