import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@tutanak/domain';
import { startDueWork } from '../apps/server/src/due-work.ts';
import { API_URL, HOST, PORTS, PREVIEW_URL } from './addresses.ts';
import { revisionOf, sendVerdict, verdictOn } from './insurer/verdicts.ts';
import { buildDevServer, devServices } from './services.ts';

const VERDICT_DELAY = 8 * SECOND;

const dataDir = join(import.meta.dirname, '../.data');
const services = devServices({ dataDir, publicUrl: API_URL, logLevel: 'warn' });

services.insurer.on('received', async (submission) => {
  for (const verdict of [verdictOn(submission), revisionOf(submission)]) {
    await sleep(VERDICT_DELAY);
    if (verdict) await sendVerdict(services.settings, verdict);
  }
});
services.mailer.on('sent', ({ to, subject, text }) =>
  console.log(`Mail to ${to}: ${subject}\n${text}`),
);
services.push.on('sent', ({ title, body }) => console.log(`Push: ${title}. ${body}`));

await buildDevServer(services, PREVIEW_URL).listen({ host: HOST, port: PORTS.api });
startDueWork(services);
console.log(`Listening on ${API_URL}`);
