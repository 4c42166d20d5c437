import { hash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DATABASE_FILE } from '../../apps/server/src/db/database.ts';
import { createLog } from '../../apps/server/src/monitoring/log.ts';
import type { World } from './world.ts';

async function filesOnDisk(world: World) {
  const entries = await readdir(world.services.settings.dataDir, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => join(parentPath, name));
}

/** Those of the texts that occur in any file's name or bytes, the database's included. */
export async function tracesOf(world: World, texts: string[]) {
  const paths = await filesOnDisk(world);
  const places = [...paths, ...(await Promise.all(paths.map((path) => readFile(path))))];
  return texts.filter((text) => places.some((place) => place.includes(text)));
}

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

/** The real log, writing into `lines`. */
export function keptLog() {
  const lines = [];
  return { lines, log: createLog('info', { write: (line) => lines.push(JSON.parse(line)) }) };
}
