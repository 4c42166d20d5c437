import { SECOND } from '@tutanak/domain';
import closeWithGrace from 'close-with-grace';
import { destination } from 'pino';
import { edevletProvider } from './auth/edevlet-provider.ts';
import { keysFitDatabase } from './auth/key-check.ts';
import { oidcProvider } from './auth/oidc-provider.ts';
import { buildServer } from './build-server.ts';
import { openDatabase } from './db/database.ts';
import { startDueWork } from './due-work.ts';
import { httpInsurer } from './insurer/http-insurer.ts';
import { smtpMailer } from './mail/smtp-mailer.ts';
import { createLog } from './monitoring/log.ts';
import { RaygunMonitor } from './monitoring/raygun.ts';
import { reportFailure } from './monitoring/report-failure.ts';
import { expoPushSender } from './push/expo-push-sender.ts';
import type { Services } from './services.ts';
import { readSettings } from './settings/read-settings.ts';

const AUTH_PROVIDERS = { edevlet: edevletProvider, oidc: oidcProvider };
const LONGEST_STOP = 25 * SECOND;

function refuseToStart(faults: string): never {
  console.error(`The server cannot start with these settings (see .env.example):\n\n${faults}`);
  process.exit(1);
}

const read = readSettings(process.env);
if (!read.ok) refuseToStart(read.reason);
const settings = read.value;

const db = openDatabase(settings.dataDir);
if (!(await keysFitDatabase(settings.identityKeys, db))) {
  refuseToStart('IDENTITY_HASH_KEY and IDENTITY_ENCRYPTION_KEYS must be the keys of this database');
}

const log = createLog(settings.logLevel, destination({ sync: false }));
const monitor = settings.raygun && new RaygunMonitor(settings.raygun, log);
const services: Services = {
  settings,
  db,
  now: () => new Date(),
  log,
  authProvider: AUTH_PROVIDERS[settings.signIn.provider](settings.signIn),
  insurer: httpInsurer(settings.insurer),
  mailer: smtpMailer(settings.smtp),
  push: expoPushSender(settings.expoPush),
  monitor,
};

const app = buildServer(services);
// Listening comes first, so that a second server started by mistake dies before it does due work.
await app.listen(settings.listen);
const stopDueWork = startDueWork(services);

closeWithGrace({ delay: LONGEST_STOP, logger: log }, async ({ signal, err }) => {
  if (err) reportFailure(services, err, null);
  log.info({ signal }, 'stopping');
  // Or the proxy would keep each busy connection open after its answer, and the server with it.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), stopDueWork()]);
  db.$client.close();
  await monitor?.flush();
});
