import { SECOND, type Instant } from '@tutanak/domain';
import { isNull } from 'drizzle-orm';
import Fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics, Gauge } from 'prom-client';
import { lastBackupTime } from '../backup/backup-folders.ts';
import { mails, pushes } from '../db/schema/notices.ts';
import { submissions } from '../db/schema/submissions.ts';
import { freeDiskBytes } from '../report-store/files.ts';
import type { Services } from '../services.ts';
import { isUndelivered, oldestStuckSubmission } from '../submissions/queue.ts';

/** Prometheus's page, on an address of its own that the proxy does not pass on. */
export function buildMetricsServer(services: Services): FastifyInstance {
  const {
    db,
    health: { registry },
    now,
  } = services;
  const secondsSince = (at: Date | Instant): number =>
    (now().getTime() - new Date(at).getTime()) / SECOND;

  function gauge(name: string, help: string, read: () => number | Promise<number>): void {
    new Gauge({
      name: `tutanak_${name}`,
      help,
      registers: [registry],
      async collect() {
        this.set(await read());
      },
    });
  }

  collectDefaultMetrics({ register: registry });
  gauge('submissions_waiting', 'Reports that the insurer does not have yet.', () =>
    db.$count(submissions, isUndelivered),
  );
  gauge('mails_waiting', 'Mails in the queue.', () => db.$count(mails));
  gauge('pushes_waiting', 'Pushes in the queue.', () => db.$count(pushes, isNull(pushes.ticket)));
  gauge('oldest_undelivered_seconds', 'How long the oldest undelivered report has waited.', () => {
    const oldest = oldestStuckSubmission(services, now());
    return oldest ? secondsSince(oldest.submittedAt) : 0;
  });
  gauge('disk_free_bytes', 'Free space in DATA_DIR.', () => freeDiskBytes(services));
  gauge('last_backup_age_seconds', 'Time since the last complete backup.', () =>
    secondsSince(lastBackupTime(services)),
  );

  return Fastify().get('/metrics', async (_request, reply) =>
    reply.type(registry.contentType).send(await registry.metrics()),
  );
}
