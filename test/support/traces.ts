import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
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
