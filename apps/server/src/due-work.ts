import { setTimeout as sleep } from 'node:timers/promises';
import { eraseDue } from './account/erasure.ts';
import { eraseExpiredSignIns } from './auth/expiry.ts';
import { eraseUnsavedQueries } from './damage/erasure.ts';
import { reportFailure } from './monitoring/report-failure.ts';
import { sendDueNotices } from './notices/send.ts';
import { eraseOldQuotaUses } from './quotas/quotas.ts';
import type { Services } from './services.ts';
import { deliverDueSubmissions } from './submissions/deliver.ts';

const PAUSE_MS = 250;

type Job = (services: Services, now: Date) => void | Promise<void>;

const JOBS: Job[] = [
  deliverDueSubmissions,
  sendDueNotices,
  eraseDue,
  eraseUnsavedQueries,
  eraseExpiredSignIns,
  eraseOldQuotaUses,
];

/** Rows are the queue: each job finds what is due at `now`, so a restart forgets nothing. */
export async function runDueWork(services: Services, now: Date): Promise<void> {
  for (const job of JOBS) {
    try {
      await job(services, now);
    } catch (error) {
      // Its rows stay due. One failing job must not hold up the others.
      reportFailure(services, error, null);
    }
  }
}

/** Keeps running due work. The returned function stops it, once the round under way has ended. */
export function startDueWork(services: Services): () => Promise<void> {
  let stopped = false;
  async function work(): Promise<void> {
    while (!stopped) {
      await runDueWork(services, services.now());
      await sleep(PAUSE_MS);
    }
  }
  const working = work();
  return () => {
    stopped = true;
    return working;
  };
}
