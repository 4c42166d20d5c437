import { closeSync, fsyncSync, linkSync, mkdirSync, openSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { MediaItem, Report, Role } from '@tutanak/domain';
import type { Services } from '../services.ts';

export function reportFolder({ settings }: Services, reportId: string): string {
  return join(settings.dataDir, 'reports', reportId);
}

export function mediaPath(services: Services, reportId: string, mediaId: string): string {
  return join(reportFolder(services, reportId), mediaId);
}

export function eraseReportFiles(services: Services, reportId: string): Promise<void> {
  return rm(reportFolder(services, reportId), { recursive: true, force: true });
}

export async function eraseMediaFilesOf(
  services: Services,
  report: Report,
  role: Role,
): Promise<void> {
  const items = report.media.filter((item) => item.role === role);
  await Promise.all(items.map(({ id }) => rm(mediaPath(services, report.id, id), { force: true })));
}

/**
 * Gives a new report the same files. Hard links take no room, and each outlives the other's
 * erasure. It is synchronous, so that the links are on disk before the rows are committed.
 */
export function linkMediaFiles(
  services: Services,
  fromReportId: string,
  toReportId: string,
  items: MediaItem[],
): void {
  const folder = reportFolder(services, toReportId);
  mkdirSync(folder, { recursive: true });
  for (const { id } of items) {
    linkSync(mediaPath(services, fromReportId, id), mediaPath(services, toReportId, id));
  }
  for (const changed of [folder, dirname(folder)]) {
    const descriptor = openSync(changed, 'r');
    fsyncSync(descriptor);
    closeSync(descriptor);
  }
}
