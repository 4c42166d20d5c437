import { existsSync, statSync } from 'node:fs';
import { copyFile, cp, link, mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { DAY, instantAfter, type Instant, type MediaItem } from '@tutanak/domain';
import Sqlite from 'better-sqlite3';
import { DATABASE_FILE } from '../db/database.ts';
import { isFileIntact } from '../report-store/lost-files.ts';
import type { MediaKey } from '../report-store/media-rows.ts';
import {
  BACKUP_MARKER,
  backupsNewestFirst,
  folderAt,
  LAST_BACKUP,
  MISSING_LIST,
  UNFINISHED,
} from './backup-folders.ts';
import { DELETION_LIST, forgetChoicesBefore } from './deletion-list.ts';

// An account is erased 14 days after the request, and must have left the backups by day 30.
const KEPT_FOR = 14 * DAY;
const ATTEMPTS = 3;

interface Backup {
  /** A whole data directory: a copy of it is a restored server's DATA_DIR. */
  folder: string;
  /** Files that the database names and that are lost or damaged on the server's disk. */
  missing: string[];
}

export async function takeBackup(
  dataDir: string,
  backupDir: string,
  now: () => Date,
): Promise<Backup> {
  await mkdir(backupDir, { recursive: true });
  const tomorrow = folderAt(backupDir, instantAfter(now(), DAY));
  const lastGood = backupsNewestFirst(backupDir).find(
    (folder) => folder < tomorrow && isComplete(folder),
  );
  try {
    // A driver may delete a photo between the database's copy and the photo's. Then begin again,
    // which is quick, since whatever has been copied is only linked.
    let backup = await copyData(dataDir, backupDir, now().toISOString());
    for (let attempt = 1; attempt < ATTEMPTS && backup.missing.length > 0; attempt++) {
      backup = await copyData(dataDir, backupDir, now().toISOString());
    }
    await rename(backup.folder + UNFINISHED, backup.folder);
    if (backup.missing.length === 0)
      await writeFile(join(dataDir, LAST_BACKUP), now().toISOString());

    // The last good one stays however old it seems, since the clock may be wrong.
    const oldestKept = folderAt(backupDir, instantAfter(now(), -KEPT_FOR));
    await eraseBackups(backupDir, (folder) => folder < oldestKept && folder !== lastGood);
    // One that was taken while the clock was ahead would otherwise stay until that date.
    if (lastGood && backup.missing.length === 0)
      await eraseBackups(backupDir, (folder) => folder > tomorrow);
    forgetChoicesBefore(dataDir, instantAfter(now(), -2 * KEPT_FOR));
    return backup;
  } finally {
    await eraseBackups(backupDir, (folder) => folder.endsWith(UNFINISHED));
  }
}

function isComplete(folder: string): boolean {
  return !folder.endsWith(UNFINISHED) && !existsSync(join(folder, MISSING_LIST));
}

async function eraseBackups(backupDir: string, isDue: (folder: string) => boolean): Promise<void> {
  for (const folder of backupsNewestFirst(backupDir).filter(isDue))
    await rm(folder, { recursive: true });
}

async function copyData(dataDir: string, backupDir: string, at: Instant): Promise<Backup> {
  const folder = folderAt(backupDir, at);
  const target = folder + UNFINISHED;
  await mkdir(target, { mode: 0o700 });
  copyDatabase(dataDir, target);
  await writeFile(join(target, BACKUP_MARKER), at);
  await copyDeletionList(dataDir, target);

  const backups = backupsNewestFirst(backupDir);
  const missing = [];
  for (const { reportId, mediaId, sizeBytes, sha256, status } of uploadedFilesIn(target)) {
    const file = join('reports', reportId, mediaId);
    const [source, copy] = [join(dataDir, file), join(target, file)];
    await mkdir(dirname(copy), { recursive: true });
    // An uploaded file never changes, so all backups share one copy of it.
    const earlier = backups
      .map((each) => join(each, file))
      .find((path) => hasSize(path, sizeBytes));
    if (earlier) await link(earlier, copy);
    else await copyIfIntact(source, copy, sha256);
    // A file that is known to be lost fails no more backups, and its earlier copy is carried on.
    if (status === 'uploaded' && (!existsSync(copy) || !hasSize(source, sizeBytes)))
      missing.push(file);
  }
  if (missing.length > 0) await writeFile(join(target, MISSING_LIST), missing.join('\n'));
  return { folder, missing };
}

export async function copyDeletionList(fromDir: string, toDir: string): Promise<void> {
  const list = join(fromDir, DELETION_LIST);
  if (existsSync(list)) await cp(list, join(toDir, DELETION_LIST), { recursive: true });
}

/** SQLite's backup API starts over at each write by the server. This reads one moment's state. */
function copyDatabase(dataDir: string, target: string): void {
  const live = new Sqlite(join(dataDir, DATABASE_FILE), { readonly: true });
  live.prepare('VACUUM INTO ?').run(join(target, DATABASE_FILE));
  live.close();
}

/** Plain SQL, because drizzle would hold all of the millions of rows in memory. */
export function* uploadedFilesIn(
  dataDir: string,
): Generator<MediaKey & Pick<MediaItem, 'sizeBytes' | 'sha256' | 'status'>> {
  const db = new Sqlite(join(dataDir, DATABASE_FILE), { readonly: true });
  const query = `SELECT report_id AS reportId, id AS mediaId, size_bytes AS sizeBytes, sha256, status
    FROM media WHERE uploaded_at IS NOT NULL`;
  yield* db.prepare<[], MediaKey & MediaItem>(query).iterate();
  db.close();
}

async function copyIfIntact(source: string, target: string, sha256: string): Promise<void> {
  try {
    await copyFile(source, target);
  } catch (error) {
    if (existsSync(source)) throw error;
  }
  if (!(await isFileIntact(target, sha256))) return rm(target, { force: true });
  await using copy = await open(target, 'r+');
  await copy.sync();
}

function hasSize(path: string, sizeBytes: number): boolean {
  return statSync(path, { throwIfNoEntry: false })?.size === sizeBytes;
}
