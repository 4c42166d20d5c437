import { rm } from 'node:fs/promises';
import { and, eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { fileErasures } from '../db/schema/erasures.ts';
import { media } from '../db/schema/media.ts';
import { reports } from '../db/schema/reports.ts';
import { eraseReportFiles, mediaPath } from '../reports/files.ts';
import type { Services } from '../services.ts';

const FILES_AT_ONCE = 50;

/** One transaction, after which the write-ahead log holds no copy of the erased rows either. */
export function eraseForGood({ db }: Services, work: () => void): void {
  transact(db, work);
  db.$client.pragma('wal_checkpoint(TRUNCATE)');
}

export function eraseReport({ db }: Services, reportId: string): void {
  db.delete(reports).where(eq(reports.id, reportId)).run();
  db.insert(fileErasures).values({ reportId }).run();
}

export function eraseMediaItem({ db }: Services, reportId: string, mediaId: string): void {
  db.delete(media)
    .where(and(eq(media.reportId, reportId), eq(media.id, mediaId)))
    .run();
  db.insert(fileErasures).values({ reportId, mediaId }).run();
}

export async function eraseDueFiles(services: Services): Promise<void> {
  const { db } = services;
  const due = db.select().from(fileErasures).limit(FILES_AT_ONCE).all();
  for (const { id, reportId, mediaId } of due) {
    if (mediaId) await rm(mediaPath(services, reportId, mediaId), { force: true });
    else await eraseReportFiles(services, reportId);
    db.delete(fileErasures).where(eq(fileErasures.id, id)).run();
  }
}
