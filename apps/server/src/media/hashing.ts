import { createHash, type Hash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { setImmediate } from 'node:timers/promises';

/** By path, for the uploads that this process has seen from their first byte. */
const running = new Map<string, Promise<Hash>>();

/** The work is put off until the chunk has been answered, while the phone fetches the next one. */
export function hashAsItGrows(path: string, start: number, pieces: Buffer[]): void {
  const before = start === 0 ? Promise.resolve(createHash('sha256')) : running.get(path);
  if (before) running.set(path, addLater(before, pieces));
}

export async function finalHash(path: string): Promise<string> {
  const hash = running.get(path) ?? hashFromDisk(path);
  forgetHash(path);
  return (await hash).digest('hex');
}

export function forgetHash(path: string): void {
  running.delete(path);
}

async function addLater(before: Promise<Hash>, pieces: Buffer[]): Promise<Hash> {
  const hash = await before;
  await setImmediate();
  for (const piece of pieces) hash.update(piece);
  return hash;
}

async function hashFromDisk(path: string): Promise<Hash> {
  const hash = createHash('sha256');
  for await (const piece of createReadStream(path)) hash.update(piece as Buffer);
  return hash;
}
