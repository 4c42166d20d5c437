import { and, eq, inArray } from 'drizzle-orm';
import { eraseForGood } from '../db/database.ts';
import { fileErasures } from '../db/schema/erasures.ts';
import { media } from '../db/schema/media.ts';
import { reports } from '../db/schema/reports.ts';
import { eraseMediaFiles } from '../media/files.ts';
import type { Services } from '../services.ts';
import { eraseReportFiles } from './files.ts';

const FILES_AT_ONCE = 50;

// Files are queued for erasure in the transaction that deletes their rows, so no crash strands one.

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
  if (due.length === 0) return;

  for (const { reportId, mediaId } of due) {
    if (mediaId) eraseMediaFiles(services, { reportId, mediaId });
    else await eraseReportFiles(services, reportId);
  }
  const ids = due.map(({ id }) => id);
  eraseForGood(db, () => db.delete(fileErasures).where(inArray(fileErasures.id, ids)).run());
}
