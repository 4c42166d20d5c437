import { closeSync, mkdirSync, openSync, renameSync, statSync, writevSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { Refusal } from '../http/refusal.ts';
import {
  freeDiskBytes,
  mediaPath,
  partialPath,
  reportFolder,
  syncNames,
} from '../report-store/files.ts';
import type { MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import type { Chunk } from './chunk.ts';

// Whatever changes a file is synchronous, like the database. So no repeated chunk and no deletion
// can come between the check of a row and the change to its file.

export function receivedBytes(services: Services, key: MediaKey): number {
  return statSync(partialPath(services, key), { throwIfNoEntry: false })?.size ?? 0;
}

/** If the server died with a whole file unchecked, it asks for the last byte again. */
export function resumeOffset(services: Services, key: MediaKey, sizeBytes: number): number {
  return Math.min(receivedBytes(services, key), sizeBytes - 1);
}

export function requireDiskSpace(services: Services, bytes: number): void {
  if (freeDiskBytes(services) - bytes < services.settings.minFreeDiskBytes)
    throw new Refusal('disk_full');
}

export function appendToPartial(services: Services, key: MediaKey, chunk: Chunk): void {
  mkdirSync(reportFolder(services, key.reportId), { recursive: true });
  const descriptor = openSync(partialPath(services, key), 'a');
  try {
    if (writevSync(descriptor, chunk.pieces) < chunk.length) throw new Refusal('disk_full');
  } finally {
    closeSync(descriptor);
  }
}

export async function syncPartial(services: Services, key: MediaKey): Promise<void> {
  await using file = await open(partialPath(services, key), 'r+');
  await file.sync();
}

export function keepPartial(services: Services, key: MediaKey): void {
  renameSync(partialPath(services, key), mediaPath(services, key.reportId, key.mediaId));
  syncNames(reportFolder(services, key.reportId));
}
