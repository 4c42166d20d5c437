import { createHash } from 'node:crypto';
import { closeSync, fsyncSync, linkSync, mkdirSync, openSync, rmSync, statfsSync } from 'node:fs';
import { open, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { MEGABYTE } from '@tutanak/domain';
import type { Services } from '../services.ts';
import type { MediaKey } from './media-rows.ts';

export function reportFolder({ settings }: Services, reportId: string): string {
  return join(settings.dataDir, 'reports', reportId);
}

export function mediaPath(services: Services, reportId: string, mediaId: string): string {
  return join(reportFolder(services, reportId), mediaId);
}

export function eraseReportFiles(services: Services, reportId: string): Promise<void> {
  return rm(reportFolder(services, reportId), { recursive: true, force: true });
}

/** Where an upload grows. Only a file that has passed every check gets the item's own name. */
export function partialPath(services: Services, { reportId, mediaId }: MediaKey): string {
  return `${mediaPath(services, reportId, mediaId)}.part`;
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
  rmSync(partialPath(services, key), { force: true });
  rmSync(mediaPath(services, key.reportId, key.mediaId), { force: true });
}

/** A new name survives a power cut only once the folder that lists it has been synced. */
export function syncNames(folder: string): void {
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

export async function sha256OfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  // One buffer for the whole file. A stream's many would wait for the garbage collector.
  const buffer = Buffer.allocUnsafe(MEGABYTE / 4);
  await using file = await open(path);
  let { bytesRead } = await file.read(buffer);
  while (bytesRead > 0) {
    hash.update(buffer.subarray(0, bytesRead));
    ({ bytesRead } = await file.read(buffer));
  }
  return hash.digest('hex');
}

export function freeDiskBytes({ settings }: Services): number {
  const { bavail, bsize } = statfsSync(settings.dataDir);
  return bavail * bsize;
}

export function isDiskLow(services: Services): boolean {
  return freeDiskBytes(services) < services.settings.minFreeDiskBytes;
}
