import {
  closeSync,
  fsyncSync,
  linkSync,
  mkdirSync,
  openSync,
  renameSync,
  rmSync,
  statfsSync,
  statSync,
  writevSync,
} from 'node:fs';
import { open } from 'node:fs/promises';
import { dirname } from 'node:path';
import { Refusal } from '../http/refusal.ts';
import { mediaPath, reportFolder } from '../report-store/files.ts';
import type { MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import type { Chunk } from './chunk.ts';
import { forgetHash, hashAsItGrows } from './hashing.ts';

// Whatever changes a file is synchronous, like the database. So no repeated chunk and no deletion
// can come between the check of a row and the change to its file.

/** Where an upload grows. Only a file that has passed every check gets the item's own name. */
export function partialPath(services: Services, { reportId, mediaId }: MediaKey): string {
  return `${mediaPath(services, reportId, mediaId)}.part`;
}

export function receivedBytes(services: Services, key: MediaKey): number {
  return statSync(partialPath(services, key), { throwIfNoEntry: false })?.size ?? 0;
}

/** If the server died with a whole file unchecked, it asks for the last byte again. */
export function resumeOffset(services: Services, key: MediaKey, sizeBytes: number): number {
  return Math.min(receivedBytes(services, key), sizeBytes - 1);
}

export function requireDiskSpace({ settings }: Services, bytes: number): void {
  const { bavail, bsize } = statfsSync(settings.dataDir);
  if (bavail * bsize - bytes < settings.minFreeDiskBytes) throw new Refusal('disk_full');
}

export function appendToPartial(services: Services, key: MediaKey, chunk: Chunk): void {
  mkdirSync(reportFolder(services, key.reportId), { recursive: true });
  const path = partialPath(services, key);
  const descriptor = openSync(path, 'a');
  try {
    if (writevSync(descriptor, chunk.pieces) < chunk.length) throw new Refusal('disk_full');
  } finally {
    closeSync(descriptor);
  }
  hashAsItGrows(path, chunk.start, chunk.pieces);
}

export async function syncPartial(services: Services, key: MediaKey): Promise<void> {
  await using file = await open(partialPath(services, key), 'r+');
  await file.sync();
}

export function keepPartial(services: Services, key: MediaKey): void {
  renameSync(partialPath(services, key), mediaPath(services, key.reportId, key.mediaId));
  syncNames(reportFolder(services, key.reportId));
}

/** Gives a new report the same files. Hard links take no room, and outlive each other's erasure. */
export function linkMediaFiles(
  services: Services,
  fromReportId: string,
  toReportId: string,
  items: { id: string }[],
): void {
  mkdirSync(reportFolder(services, toReportId), { recursive: true });
  for (const { id } of items) {
    linkSync(mediaPath(services, fromReportId, id), mediaPath(services, toReportId, id));
  }
  syncNames(reportFolder(services, toReportId));
}

export function eraseMediaFiles(services: Services, key: MediaKey): void {
  forgetHash(partialPath(services, key));
  rmSync(partialPath(services, key), { force: true });
  rmSync(mediaPath(services, key.reportId, key.mediaId), { force: true });
}

/** A new name survives a power cut only once the folder that lists it has been synced. */
function syncNames(folder: string): void {
  syncFolder(folder);
  syncFolder(dirname(folder));
}

function syncFolder(path: string): void {
  const descriptor = openSync(path, 'r');
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}
