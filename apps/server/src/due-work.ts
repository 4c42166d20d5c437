import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tutanak/domain';
import { eraseNextAccount } from './account/deletion.ts';
import { eraseReportsPastRetention } from './account/retention.ts';
import { eraseExpiredSecrets } from './auth/expiry.ts';
import { eraseUnsavedQueries } from './damage/erasure.ts';
import { emptyWriteAheadLog } from './db/erase-for-good.ts';
import { reportFailure } from './monitoring/report-failure.ts';
import { sendDueMails } from './notices/send-mails.ts';
import { sendDuePushes } from './notices/send-pushes.ts';
import { raiseAlerts } from './operations/alerts.ts';
import { eraseOldQuotaUses } from './quotas/quotas.ts';
import { eraseDueFiles } from './report-store/erasure.ts';
import type { Services } from './services.ts';
import { Deliveries } from './submissions/deliver.ts';
import { tellOfOverdueSubmissions } from './submissions/overdue.ts';
import { eraseUnmatchedVerdicts } from './submissions/verdicts.ts';

// A job that keeps failing, on a full disk for one, must not flood the log and the monitor.
const PAUSE_AFTER = { done: SECOND / 4, failed: 10 * SECOND };

/** Rows are the queue: a job finds what is due at `now`, so a restart forgets nothing. */
type Job = (services: Services, now: Date) => void | Promise<void>;

const JOBS: Job[] = [
  tellOfOverdueSubmissions,
  eraseNextAccount,
  eraseReportsPastRetention,
  eraseUnmatchedVerdicts,
  eraseDueFiles,
  sendDuePushes,
  sendDueMails,
  eraseUnsavedQueries,
  eraseExpiredSecrets,
  eraseOldQuotaUses,
  emptyWriteAheadLog,
  raiseAlerts,
];

/** Runs every job once, in order. */
export async function runDueWork(services: Services, now: Date): Promise<void> {
  const deliveries = new Deliveries(services);
  deliveries.startDue(now);
  await deliveries.finished();
  for (const job of JOBS) await runJob(job, services, now);
}

/**
 * Keeps each job running in a loop of its own, so that a slow one holds up no other.
 * The returned function stops them, once the work under way has ended.
 */
export function startDueWork(services: Services): () => Promise<void> {
  let stopped = false;
  const deliveries = new Deliveries(services);
  const startDeliveries: Job = (_services, now) => deliveries.startDue(now);
  const loops = [startDeliveries, ...JOBS].map(async (job) => {
    while (!stopped) {
      const outcome = await runJob(job, services, services.now());
      await sleep(PAUSE_AFTER[outcome]);
    }
  });
  return async () => {
    stopped = true;
    await Promise.all(loops);
    await deliveries.finished();
  };
}

async function runJob(job: Job, services: Services, now: Date): Promise<'done' | 'failed'> {
  try {
    await job(services, now);
    return 'done';
  } catch (error) {
    // Its rows stay due.
    reportFailure(services, error, null);
    return 'failed';
  }
}
