import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DATABASE_FILE } from '../../apps/server/src/db/database.ts';
import type { World } from '../support/world.ts';

/** A line for each row of every table, and one for each file. */
export function everythingStored({ services: { db, settings } }: World): string[] {
  const select = (sql: string) => db.$client.prepare(sql).all();
  const rows = select(`SELECT name FROM sqlite_schema WHERE type = 'table'`).flatMap(({ name }) =>
    select(`SELECT * FROM ${name}`).map((row) => `${name} ${JSON.stringify(row)}`),
  );
  const files = readdirSync(settings.dataDir, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile() && !entry.name.startsWith(DATABASE_FILE))
    .map(({ parentPath, name }) => join(parentPath, name))
    .map((path) => `${path} ${hash('sha256', readFileSync(path))}`);
  return [...rows, ...files];
}
