import { hash } from 'node:crypto';
import cors from '@fastify/cors';
import type { FastifyInstance } from 'fastify';
import { buildServer } from '../apps/server/src/build-server.ts';
import { openDatabase } from '../apps/server/src/db/database.ts';
import { Health } from '../apps/server/src/monitoring/health.ts';
import { createLog } from '../apps/server/src/monitoring/log.ts';
import type { Monitor } from '../apps/server/src/monitoring/monitor.ts';
import type { Services } from '../apps/server/src/services.ts';
import { FakeAuthProvider } from './fake-auth.ts';
import { FakeInsurer } from './insurer/fake-insurer.ts';
import { MailOutbox, PushOutbox } from './outbox.ts';

interface DevServices extends Services {
  authProvider: FakeAuthProvider;
  insurer: FakeInsurer;
  mailer: MailOutbox;
  push: PushOutbox;
  monitor: Monitor & { reports: Parameters<Monitor['report']>[] };
}

interface DevOptions {
  dataDir: string;
  publicUrl: string;
  now?: () => Date;
  logLevel?: string;
}

/** A real database, with a stand-in for every outside service and keys that protect nothing. */
export function devServices({
  dataDir,
  publicUrl,
  now = () => new Date(),
  logLevel = 'silent',
}: DevOptions): DevServices {
  const reports: DevServices['monitor']['reports'] = [];
  return {
    settings: {
      publicUrl,
      dataDir,
      appRedirectUris: ['tutanak://welcome'],
      tokenKey: devKey('token'),
      identityKeys: {
        hash: devKey('hash'),
        encryption: [{ id: 'dev', key: devKey('encryption') }],
      },
      callbackSecret: `whsec_${devKey('callback').toString('base64')}`,
      minFreeDiskBytes: 0,
      retentionYears: 10,
      support: { phone: '+908500000000', email: 'destek@tutanak.example' },
      // Tests and benchmarks are faster than any phone. Their requests are counted all the same.
      requestsPerMinute: { user: 100_000_000, address: 100_000_000 },
      trustedProxies: ['loopback'],
      phoneApp: {
        id: 'example.tutanak.app',
        appleTeamId: 'DEVTEAM000',
        appStoreUrl: 'https://store.example/tutanak',
        androidFingerprints: [Array(32).fill('00').join(':')],
      },
    },
    db: openDatabase(dataDir),
    now,
    log: createLog(logLevel, process.stdout),
    health: new Health(),
    authProvider: new FakeAuthProvider(),
    insurer: new FakeInsurer(now),
    mailer: new MailOutbox(),
    push: new PushOutbox(),
    monitor: { reports, report: (...report) => reports.push(report) },
  };
}

/** The real server, with the fake sign-in page on it and open to the preview's origin. */
export function buildDevServer(services: DevServices, previewUrl?: string): FastifyInstance {
  const app = buildServer(services);
  services.authProvider.servePage(app);
  if (previewUrl) {
    services.settings.appRedirectUris.push(`${previewUrl}/welcome`);
    app.register(cors, { origin: previewUrl, methods: '*', exposedHeaders: 'date', maxAge: 600 });
  }
  return app;
}

function devKey(purpose: string): Buffer {
  return hash('sha256', `development ${purpose}`, 'buffer');
}
