import { resolve } from 'node:path';
import { toError } from '@tutanak/domain';
import { COMMANDS } from './admin/commands.ts';
import { putBackupInPlace } from './backup/restore.ts';
import { openDatabase } from './db/database.ts';
import { createLog } from './monitoring/log.ts';
import { productionServices, requireSettings } from './production.ts';

const USAGE = `Usage: npm run admin -- <command>

  init                      Make the database, before the first start
  find <what>               Show a report and its history, by id, reference, plate or identity number
  stuck                     List the undelivered submissions, and why each last failed
  retry <report id>         Send one again now
  reject <report id> <why>  Give one up. Both drivers read why, and can correct it.
  sign-out <identity no>    End all of a user's sign-ins
  delete <identity no>      Ask for an account's deletion, for a user who no longer has the app
  check-media               Check every file against its hash. Phones send lost ones again.
  re-encrypt                Move every identity number to the newest key
  allow-erasure             Let an erasure go on that was held because it looked too large
  restore <backup folder>   Replace the data with a backup. Stop the server first.`;

const [name = '', ...words] = process.argv.slice(2);

try {
  console.log(await run());
} catch (error) {
  console.error(toError(error).message);
  process.exitCode = 1;
}

async function run(): Promise<string> {
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name as keyof typeof COMMANDS] : null;
  if (!command && name !== 'init' && name !== 'restore') throw new Error(USAGE);
  const settings = requireSettings();

  // These two run before there is a database to open.
  if (!command) {
    if (name === 'init') {
      openDatabase(settings.dataDir).$client.close();
      return `The database is in ${settings.dataDir}.`;
    }
    const replaced = await putBackupInPlace(resolve(words.join(' ')), settings.dataDir);
    return `Restored. Start the server. What was there is in ${replaced}: delete it within 14 days.`;
  }

  const services = await productionServices(settings, createLog('warn', process.stderr));
  // The server is writing too, and here nobody waits but the operator.
  services.db.$client.pragma('busy_timeout = 10000');
  return command(services, words);
}
