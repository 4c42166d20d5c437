import {
  backoff,
  HOUR,
  instantAfter,
  MINUTE,
  redact,
  SECOND,
  toError,
  withNumbersMasked,
  type Instant,
} from '@tutanak/domain';
import { lte, sql } from 'drizzle-orm';
import { prepared, transact } from '../db/database.ts';
import { submissions } from '../db/schema/submissions.ts';
import { InsurerError } from '../insurer/insurer-error.ts';
import { raiseAlert, reportFailure } from '../monitoring/report-failure.ts';
import { isDiskLow } from '../report-store/files.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { recordAnswer } from './answers.ts';
import { assembleSubmission } from './assemble.ts';
import { awaitsFiles, updateSubmission, waitForFiles, type QueuedSubmission } from './queue.ts';

const RETRY_DELAYS = { first: 5 * SECOND, longest: 10 * MINUTE };
const LONGEST_ASKED_DELAY = 6 * HOUR;

// A delivery that has become slow only waits on its socket, so it gives up its place to another.
const MOST_AT_ONCE = { fresh: 8, withSlow: 200 };
const SLOW_AFTER = 5 * SECOND;

const longestWaiting = prepared((db) =>
  db
    .select()
    .from(submissions)
    .where(lte(submissions.nextAttemptAt, sql.placeholder('now')))
    .orderBy(submissions.nextAttemptAt)
    .limit(sql.placeholder('limit'))
    .prepare(),
);

/** Sends submitted reports to the insurer, several at a time. */
export class Deliveries {
  /** By report. A large one may take longer than its retry delay, and must not be sent twice. */
  readonly #underWay = new Map<string, { slowAt: Instant; done: Promise<void> }>();
  readonly #services: Services;

  constructor(services: Services) {
    this.#services = services;
  }

  /** Starts as many as there is room for, and waits for none. */
  startDue(now: Date): void {
    const services = this.#services;
    const room = this.#room(now);
    const due = longestWaiting(services.db)
      .all({ now: now.toISOString(), limit: room + this.#underWay.size })
      .filter(({ reportId }) => !this.#underWay.has(reportId));
    for (const queued of due.slice(0, room)) {
      // Booked first, so that dying in this attempt only delays the report.
      bookNextAttempt(services, queued);
      const done = deliver(services, queued)
        .catch((error: unknown) => reportFailure(services, error, null))
        .finally(() => this.#underWay.delete(queued.reportId));
      this.#underWay.set(queued.reportId, { slowAt: instantAfter(now, SLOW_AFTER), done });
    }
  }

  async finished(): Promise<void> {
    await Promise.all(Array.from(this.#underWay.values(), ({ done }) => done));
  }

  #room(now: Date): number {
    const fresh = Array.from(this.#underWay.values()).filter(
      ({ slowAt }) => slowAt > now.toISOString(),
    );
    return Math.max(
      Math.min(MOST_AT_ONCE.fresh - fresh.length, MOST_AT_ONCE.withSlow - this.#underWay.size),
      0,
    );
  }
}

async function deliver(services: Services, queued: QueuedSubmission): Promise<void> {
  const { reportId } = queued;
  try {
    // The files are late through our own fault.
    if (isDiskLow(services) && awaitsFiles(loadReport(services, reportId)))
      return waitForFiles(services, reportId);

    const answer = await services.insurer.submitReport(
      await assembleSubmission(services, reportId),
    );
    if (!recordAnswer(services, reportId, answer) && answer.kind === 'received') {
      addToHistory(
        services,
        reportId,
        `the insurer received it all the same, as ${answer.insurerRef}`,
      );
      raiseAlert(
        services,
        'delivered_after_rejection',
        `The insurer has report ${reportId}, which its drivers see as rejected.`,
      );
    }
  } catch (error) {
    recordFailure(services, queued, toError(error));
  }
}

function recordFailure(services: Services, queued: QueuedSubmission, error: Error): void {
  const { db, log, now } = services;
  const { reportId } = queued;
  const cause = redact(error.message);
  const answer = error instanceof InsurerError ? error : null;
  log.warn({ err: error, reportId, attempts: queued.attempts + 1 }, 'submission not delivered');
  transact(db, () => {
    if (!queued.lastFailure?.startsWith(cause))
      addToHistory(services, reportId, `not delivered: ${cause}`);
    updateSubmission(services, reportId, {
      lastFailure: withNumbersMasked(
        `${cause} ${answer?.body ?? ''}`.trim(),
        loadReport(services, reportId).parties,
      ),
    });
    // Counted from now, or a report that timed out would come straight back to the queue's head.
    bookNextAttempt(
      services,
      queued,
      Math.min(answer?.askedDelay(now()) ?? 0, LONGEST_ASKED_DELAY),
    );
  });
}

function bookNextAttempt(services: Services, queued: QueuedSubmission, leastDelay = 0): void {
  const attempts = queued.attempts + 1;
  const delay = Math.max(backoff(attempts, RETRY_DELAYS), leastDelay);
  updateSubmission(services, queued.reportId, {
    attempts,
    nextAttemptAt: instantAfter(services.now(), delay),
  });
}
