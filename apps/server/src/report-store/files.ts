import { rm } from 'node:fs/promises';
import { join } from 'node:path';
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
