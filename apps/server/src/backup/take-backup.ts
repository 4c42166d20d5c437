import { existsSync, statSync } from 'node:fs';
import { copyFile, link, mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY, instantAfter, type Instant } from '@tutanak/domain';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE } from '../db/database.ts';

// An account is erased 14 days after the request, and must have left the backups by day 30.
const KEPT_FOR = 14 * DAY;
const ATTEMPTS = 5;
const MORE_THAN_ANY_REPORT_CHANGES = 1_000_000;
const UNFINISHED = '.unfinished';
const BACKUP_NAME = /^tutanak-\d{8}T\d{9}Z(\.unfinished)?$/;

interface Backup {
  /** A whole data directory: a copy of it is a restored server's DATA_DIR. */
  folder: string;
  /** Files that the database names and the server's disk does not have. */
  missing: string[];
}

interface MediaRow {
  reportId: string;
  id: string;
  sizeBytes: number;
}

export async function takeBackup(
  dataDir: string,
  backupDir: string,
  now: () => Date,
): Promise<Backup> {
  // A driver may delete a photo between the database's copy and the photo's. Then begin again,
  // which is quick, since whatever has been copied is only linked.
  let backup = await copyData(dataDir, backupDir, now());
  for (let attempt = 1; attempt < ATTEMPTS && backup.missing.length > 0; attempt++) {
    backup = await copyData(dataDir, backupDir, now());
  }
  await rename(backup.folder + UNFINISHED, backup.folder);

  const oldestKept = folderAt(backupDir, instantAfter(now(), -KEPT_FOR));
  for (const folder of await newestFirst(backupDir)) {
    if (folder < oldestKept || folder.endsWith(UNFINISHED)) await rm(folder, { recursive: true });
  }
  return backup;
}

async function copyData(dataDir: string, backupDir: string, now: Date): Promise<Backup> {
  const folder = folderAt(backupDir, now.toISOString());
  const target = folder + UNFINISHED;
  await mkdir(target, { recursive: true, mode: 0o700 });
  copyDatabase(dataDir, target);
  leapAheadOfPhones(target);

  const backups = await newestFirst(backupDir);
  const missing = [];
  for (const { reportId, id, sizeBytes } of uploadedMedia(target)) {
    const file = join('reports', reportId, id);
    // An uploaded file never changes, so all backups share one copy of it.
    const earlier = backups
      .map((each) => join(each, file))
      .find((path) => hasSize(path, sizeBytes));
    await mkdir(dirname(join(target, file)), { recursive: true });
    if (earlier) await link(earlier, join(target, file));
    else if (!(await copyIfThere(join(dataDir, file), join(target, file)))) missing.push(file);
  }
  return { folder, missing };
}

/** SQLite's backup API starts over at each write by the server. This reads one moment's state. */
function copyDatabase(dataDir: string, target: string): void {
  const live = new Sqlite(join(dataDir, DATABASE_FILE), { readonly: true });
  live.prepare('VACUUM INTO ?').run(join(target, DATABASE_FILE));
  live.close();
}

/**
 * By the time of a restore, phones have seen later versions and revisions. They would ignore the
 * restored report as old, or confirm a revision number that has come to mean other content.
 */
function leapAheadOfPhones(dataDir: string): void {
  const db = new Sqlite(join(dataDir, DATABASE_FILE));
  const update = `UPDATE reports SET version = version + :leap, revision = revision + :leap
    WHERE state NOT IN ('accepted', 'rejected', 'withdrawn')`;
  db.prepare(update).run({ leap: MORE_THAN_ANY_REPORT_CHANGES });
  db.close();
}

/** Plain SQL, because drizzle would hold all of the millions of rows in memory. */
function* uploadedMedia(dataDir: string): Generator<MediaRow> {
  const db = new Sqlite(join(dataDir, DATABASE_FILE), { readonly: true });
  const query = `SELECT report_id AS reportId, id, size_bytes AS sizeBytes
    FROM media WHERE status = 'uploaded'`;
  yield* db.prepare<[], MediaRow>(query).iterate();
  db.close();
}

async function copyIfThere(source: string, target: string): Promise<boolean> {
  try {
    await copyFile(source, target);
  } catch (error) {
    if (existsSync(source)) throw error;
    return false;
  }
  await using copy = await open(target, 'r+');
  await copy.sync();
  return true;
}

function hasSize(path: string, sizeBytes: number): boolean {
  return statSync(path, { throwIfNoEntry: false })?.size === sizeBytes;
}

function folderAt(backupDir: string, at: Instant): string {
  return join(backupDir, `tutanak-${at.replace(/[-:.]/g, '')}`);
}

async function newestFirst(backupDir: string): Promise<string[]> {
  const names = (await readdir(backupDir)).filter((name) => BACKUP_NAME.test(name));
  return names
    .sort()
    .reverse()
    .map((name) => join(backupDir, name));
}
