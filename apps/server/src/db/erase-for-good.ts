import { transact, type Database } from './database.ts';
import { clearMark, readMark, setMark } from './marks.ts';

/** One transaction, after which the write-ahead log holds no copy of the erased rows either. */
export function eraseForGood(db: Database, work: () => void): void {
  transact(db, () => {
    work();
    setMark(db, 'erased_rows_in_wal', new Date().toISOString());
  });
  emptyWriteAheadLog({ db });
}

/** It cannot be emptied while a backup reads the database, so due work tries again until it is. */
export function emptyWriteAheadLog({ db }: { db: Database }): void {
  if (!readMark(db, 'erased_rows_in_wal')) return;
  // TRUNCATE would keep every request waiting for that reader. PASSIVE only tells of it.
  const passive = checkpoint(db, 'PASSIVE');
  if (passive.checkpointed < passive.log) return;
  if (!checkpoint(db, 'TRUNCATE').busy) clearMark(db, 'erased_rows_in_wal');
}

interface Checkpoint {
  busy: number;
  log: number;
  checkpointed: number;
}

function checkpoint(db: Database, mode: 'PASSIVE' | 'TRUNCATE'): Checkpoint {
  const [result] = db.$client.pragma(`wal_checkpoint(${mode})`) as [Checkpoint];
  return result;
}
