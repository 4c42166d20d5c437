import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { withCheckDigits, type Verdict } from '@tutanak/domain';
import { finishRestore, putBackupInPlace } from '../../apps/server/src/backup/restore.ts';
import { takeBackup } from '../../apps/server/src/backup/take-backup.ts';
import { openDatabase } from '../../apps/server/src/db/database.ts';
import { runDueWork } from '../../apps/server/src/due-work.ts';
import type { Services, Settings } from '../../apps/server/src/services.ts';
import { referenceFor } from '../../dev/insurer/fake-insurer.ts';
import { sendVerdict } from '../../dev/insurer/verdicts.ts';
import { buildDevServer, devServices } from '../../dev/services.ts';
import { httpTo, signInCode, signInWith, visitAs } from './sign-in.ts';

export type World = Awaited<ReturnType<typeof openWorld>>;

interface WorldOptions {
  previewUrl?: string;
  settings?: Partial<Settings>;
  log?: Services['log'];
  /** Fills the data folder before the server opens it. */
  prepare?: (dataDir: string) => void;
}

/** The real server on loopback, with its own SQLite file, the stand-ins and a clock to wind on. */
export async function openWorld({ previewUrl, settings, log, prepare }: WorldOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'tutanak-'));
  prepare?.(dataDir);
  let clockAhead = 0;
  const services = devServices({
    dataDir,
    publicUrl: '',
    now: () => new Date(Date.now() + clockAhead),
  });
  Object.assign(services.settings, settings);
  services.log = log ?? services.log;
  const app = buildDevServer(services, previewUrl);
  // Phones learn the time from this header, which Node would take from the machine's clock.
  app.addHook(
    'onSend',
    async (_request, reply) => void reply.header('date', services.now().toUTCString()),
  );
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  services.settings.publicUrl = url;
  const http = httpTo(url);

  /** Plays the browser sheet: picks an identity, and gives the address that leads back to the app. */
  async function chooseIdentity(signInUrl: string, name: string) {
    const response = await http.get(await visitAs(name, services.authProvider)(signInUrl));
    return response.headers.get('location') ?? '';
  }

  const codeFor = (name: string) => signInCode(http, visitAs(name, services.authProvider));

  /** Makes up one more person, with no policies, and gives the name to sign in with. */
  function addIdentity(fullName = 'Yeni Sürücü') {
    const { identities } = services.authProvider;
    const name = `driver-${identities.size}`;
    const nationalId = withCheckDigits(String(900_000_000 + identities.size));
    identities.set(name, { fullName, nationalId, note: '' });
    return name;
  }

  return {
    app,
    url,
    http,
    services,
    chooseIdentity,
    signInCode: codeFor,
    signIn: async (name: string) => signInWith(http, await codeFor(name)),
    addIdentity,
    passTime(milliseconds: number) {
      clockAhead += milliseconds;
    },
    /** The names of the alerts that have been raised. */
    alerts: () => services.monitor.reports.map(([error]) => error.name),
    /** Gives the backup's folder. */
    backUp: async () => (await takeBackup(dataDir, `${dataDir}-backups`, services.now)).folder,
    async restore(backup: string) {
      services.db.$client.close();
      await rm(await putBackupInPlace(backup, dataDir), { recursive: true });
      services.db = openDatabase(dataDir);
      finishRestore(services);
    },
    runDueWork: () => runDueWork(services, services.now()),
    sendVerdict: (
      report: { id: string },
      verdict: Partial<Verdict>,
      callbackSecret = services.settings.callbackSecret,
    ) =>
      sendVerdict(
        { publicUrl: url, callbackSecret },
        { insurerRef: referenceFor(report.id), ...verdict },
      ),
    async close() {
      app.server.closeAllConnections();
      await app.close();
      services.db.$client.close();
      for (const folder of [dataDir, `${dataDir}-backups`])
        await rm(folder, { recursive: true, force: true });
    },
  };
}
