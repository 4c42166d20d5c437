import { existsSync, readFileSync, rmSync } from 'node:fs';
import { cp, mkdir, readdir, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE, transact } from '../db/database.ts';
import { leapAheadOfPhones } from '../report-store/lost-versions.ts';
import type { Services } from '../services.ts';
import { BACKUP_MARKER, backupsNewestFirst, UNFINISHED } from './backup-folders.ts';
import { applyChoicesSince, DELETION_LIST } from './deletion-list.ts';
import { copyDeletionList } from './take-backup.ts';

/** Puts a backup in the place of what is in `dataDir`. Gives the folder that now holds the latter. */
export async function putBackupInPlace(backup: string, dataDir: string): Promise<string> {
  if (backup.endsWith(UNFINISHED) || !existsSync(join(backup, DATABASE_FILE))) {
    throw new Error(`${backup} is not a finished backup.`);
  }
  if (isInUse(dataDir)) throw new Error('Stop the server first.');

  // Within the folder, which may be a mount point and so cannot itself be moved.
  const replaced = join(dataDir, `replaced-${Date.now()}`);
  await mkdir(replaced, { recursive: true, mode: 0o700 });
  for (const name of await readdir(dataDir)) {
    if (name.startsWith(DATABASE_FILE) || ['reports', DELETION_LIST].includes(name)) {
      await rename(join(dataDir, name), join(replaced, name));
    }
  }
  await cp(backup, dataDir, { recursive: true });
  // Oldest first, so that each user's latest choice is the one that stays.
  for (const source of [...backupsNewestFirst(dirname(backup)).reverse(), replaced]) {
    await copyDeletionList(source, dataDir);
  }
  if (!existsSync(join(dataDir, BACKUP_MARKER))) await markBackupOfVersion1(dataDir);
  return replaced;
}

/** Call it at each start. It does nothing unless the data is a backup that has never been served. */
export function finishRestore(services: Services): void {
  const { db, settings, log } = services;
  const marker = join(settings.dataDir, BACKUP_MARKER);
  if (!existsSync(marker)) return;
  const backedUpAt = readFileSync(marker, 'utf8');
  transact(db, () => {
    leapAheadOfPhones(services);
    applyChoicesSince(services, backedUpAt);
  });
  rmSync(marker);
  log.warn({ backedUpAt }, 'restored from a backup');
}

function isInUse(dataDir: string): boolean {
  const file = join(dataDir, DATABASE_FILE);
  if (!existsSync(file)) return false;
  const db = new Sqlite(file, { timeout: 0 });
  try {
    db.exec('PRAGMA locking_mode = EXCLUSIVE; BEGIN EXCLUSIVE; COMMIT');
    return false;
  } catch (error) {
    // Any other error is a damaged database, which is what a restore is for.
    return error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
  } finally {
    db.close();
  }
}

/** Version 1 left no marker, and added a million to these versions as it took the backup. */
async function markBackupOfVersion1(dataDir: string): Promise<void> {
  new Sqlite(join(dataDir, DATABASE_FILE))
    .exec(
      `UPDATE reports SET version = version - 1000000 WHERE state NOT IN ('accepted', 'rejected', 'withdrawn')`,
    )
    .close();
  await writeFile(join(dataDir, BACKUP_MARKER), new Date(0).toISOString());
}
