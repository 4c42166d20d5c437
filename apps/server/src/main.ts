import { SECOND } from '@tutanak/domain';
import closeWithGrace from 'close-with-grace';
import { destination } from 'pino';
import { finishRestore } from './backup/restore.ts';
import { buildServer } from './build-server.ts';
import { startDueWork } from './due-work.ts';
import { createLog } from './monitoring/log.ts';
import { reportFailure } from './monitoring/report-failure.ts';
import { buildMetricsServer } from './operations/metrics.ts';
import { productionServices, requireSettings } from './production.ts';

const LONGEST_STOP = 25 * SECOND;

const settings = requireSettings();
const log = createLog(settings.logLevel, destination({ sync: false }));
const services = await productionServices(settings, log);
const { db, monitor } = services;
finishRestore(services);

const app = buildServer(services);
const metrics = buildMetricsServer(services);
// Listening comes first, so that a second server started by mistake dies before it does due work.
await app.listen(settings.listen);
log.info(`metrics at ${await metrics.listen(settings.metricsListen)}/metrics`);
const stopDueWork = startDueWork(services);

closeWithGrace({ delay: LONGEST_STOP, logger: log }, async ({ signal, err }) => {
  if (err) reportFailure(services, err, null);
  log.info({ signal }, 'stopping');
  // Or the proxy would keep each busy connection open after its answer, and the server with it.
  app.server.keepAliveTimeout = 1;
  await Promise.all([app.close(), metrics.close(), stopDueWork()]);
  db.$client.close();
  await monitor?.flush();
});
