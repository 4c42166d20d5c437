import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql, type Column, type SQL } from 'drizzle-orm';
import { drizzle, type BetterSQLite3Database } from 'drizzle-orm/better-sqlite3';
import { migrate } from 'drizzle-orm/better-sqlite3/migrator';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

export type Database = BetterSQLite3Database & { $client: Sqlite.Database };

export const DATABASE_FILE = 'tutanak.sqlite';

// Waiting for a lock blocks every request, so give up early and let the phone try again.
const LOCK_TIMEOUT_MS = 250;

// A report in use touches a dozen pages, and its phones come back every two seconds.
const CACHE_KB = 128_000;

export function openDatabase(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const client = new Sqlite(join(dataDir, DATABASE_FILE), { timeout: LOCK_TIMEOUT_MS });
  client.pragma('journal_mode = WAL');
  // WAL defaults to NORMAL, which can lose acknowledged writes in a power cut.
  client.pragma('synchronous = FULL');
  // Otherwise erased rows stay readable in the file's free pages.
  client.pragma('secure_delete = ON');
  client.pragma(`cache_size = -${CACHE_KB}`);

  const db = drizzle({ client, casing: 'snake_case' });

  // With foreign keys on, a migration that rebuilds a table would delete its child rows.
  client.pragma('foreign_keys = OFF');
  const schemaBefore = client.pragma('schema_version', { simple: true });
  migrate(db, { migrationsFolder: join(import.meta.dirname, 'migrations') });
  const migrated = client.pragma('schema_version', { simple: true }) !== schemaBefore;
  if (migrated && client.prepare('PRAGMA foreign_key_check').get()) {
    throw new Error('A migration left rows that point at nothing. Restore the backup.');
  }
  client.pragma('foreign_keys = ON');
  return db;
}

const transaction = prepared((db) => db.$client.transaction((work: () => unknown) => work()));

/** Runs `work` as one durable write. It must be synchronous: an await would outlive the commit. */
export function transact<Result>(db: Database, work: () => Result): Result {
  return transaction(db).immediate(work) as Result;
}

/** Several reads then take SQLite's file locks once, and not once each. */
export function readTogether<Result>(db: Database, reads: () => Result): Result {
  return transaction(db).deferred(reads) as Result;
}

/** For due work. It reads first, since a delete takes the write lock even when it finds nothing. */
export function deleteIfAny(db: Database, table: SQLiteTable, which: SQL | undefined): void {
  if (db.select().from(table).where(which).get()) db.delete(table).where(which).run();
}

/** Prepares a module's hot queries once per database. */
export function prepared<Queries>(prepare: (db: Database) => Queries): (db: Database) => Queries {
  const byDatabase = new WeakMap<Database, Queries>();
  return (db) => {
    const queries = byDatabase.get(db) ?? prepare(db);
    byDatabase.set(db, queries);
    return queries;
  };
}

/** A column's new value in a prepared update, whose types take no plain placeholder. */
export function placeholderFor(column: Column): SQL {
  return sql`${sql.param(sql.placeholder(column.name), column)}`;
}
