import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { edevletProvider } from './auth/edevlet-provider.ts';
import { keysFitDatabase } from './auth/key-check.ts';
import { oidcProvider } from './auth/oidc-provider.ts';
import { DATABASE_FILE, openDatabase } from './db/database.ts';
import { httpInsurer } from './insurer/http-insurer.ts';
import { smtpMailer } from './mail/smtp-mailer.ts';
import { Health } from './monitoring/health.ts';
import { RaygunMonitor } from './monitoring/raygun.ts';
import { expoPushSender } from './push/expo-push-sender.ts';
import type { Services } from './services.ts';
import { readSettings, type ProductionSettings } from './settings/read-settings.ts';

const AUTH_PROVIDERS = { edevlet: edevletProvider, oidc: oidcProvider };

function refuseToStart(faults: string): never {
  console.error(`The server cannot start with these settings (see .env.example):\n\n${faults}`);
  process.exit(1);
}

export function requireSettings(): ProductionSettings {
  const read = readSettings(process.env);
  return read.ok ? read.value : refuseToStart(read.reason);
}

/** The real outside world, for the server and for the operator's commands. */
export async function productionServices(
  settings: ProductionSettings,
  log: Services['log'],
): Promise<Services & { monitor: RaygunMonitor | null }> {
  // Or a disk that is not mounted would give an empty server that looks healthy.
  if (!existsSync(join(settings.dataDir, DATABASE_FILE))) {
    refuseToStart('DATA_DIR holds no database. For a first start, run: npm run admin -- init');
  }
  const db = openDatabase(settings.dataDir);
  if (!(await keysFitDatabase(settings.identityKeys, db))) {
    refuseToStart(
      'IDENTITY_HASH_KEY and IDENTITY_ENCRYPTION_KEYS must be the keys of this database',
    );
  }

  const health = new Health();
  return {
    settings,
    db,
    now: () => new Date(),
    log,
    health,
    authProvider: health.watch(
      'sign_in',
      AUTH_PROVIDERS[settings.signIn.provider](settings.signIn),
    ),
    insurer: health.watch('insurer', httpInsurer(settings.insurer)),
    mailer: health.watch('mail', smtpMailer(settings.smtp)),
    push: health.watch('push', expoPushSender(settings.expoPush)),
    monitor: settings.raygun && new RaygunMonitor(settings.raygun, log),
  };
}
