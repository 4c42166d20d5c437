import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Instant } from '@tutanak/domain';
import { DATABASE_FILE } from '../db/database.ts';
import type { Services } from '../services.ts';

/** In a backup. It holds the time of the backup, and tells a server that it has been restored. */
export const BACKUP_MARKER = 'backed-up-at';
/** In a backup that lacks files. It names them. */
export const MISSING_LIST = 'missing-files';
/** In the server's own folder. It holds the time of the last complete backup. */
export const LAST_BACKUP = 'last-backup';

export const UNFINISHED = '.unfinished';
const BACKUP_NAME = /^tutanak-\d{8}T\d{9}Z(\.unfinished)?$/;

export function folderAt(backupDir: string, at: Instant): string {
  return join(backupDir, `tutanak-${at.replace(/[-:.]/g, '')}`);
}

export function backupsNewestFirst(backupDir: string): string[] {
  const names = readdirSync(backupDir).filter((name) => BACKUP_NAME.test(name));
  return names
    .sort()
    .reverse()
    .map((name) => join(backupDir, name));
}

/** A server that has never been backed up counts from the day its database was made. */
export function lastBackupTime({ settings: { dataDir } }: Services): Date {
  const file = join(dataDir, LAST_BACKUP);
  return existsSync(file)
    ? new Date(readFileSync(file, 'utf8'))
    : statSync(join(dataDir, DATABASE_FILE)).birthtime;
}
