import { ROLES, type GoneReason } from '@tutanak/domain';
import { eq, inArray } from 'drizzle-orm';
import { eraseForGood } from '../db/erase-for-good.ts';
import { fileErasures } from '../db/schema/erasures.ts';
import { media } from '../db/schema/media.ts';
import { reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';
import { eraseMediaFiles, eraseReportFiles } from './files.ts';
import { markGone } from './gone.ts';
import { reportExists } from './load.ts';
import { findItem, isItem, type MediaKey } from './media-rows.ts';

const FILES_AT_ONCE = 50;

// Files are queued for erasure in the transaction that deletes their rows, so no crash strands one.

export function eraseReport(services: Services, reportId: string, reason: GoneReason): void {
  const { db } = services;
  markGone(services, reportId, ROLES, reason);
  db.delete(reports).where(eq(reports.id, reportId)).run();
  db.insert(fileErasures).values({ reportId }).run();
}

export function eraseMediaItem({ db }: Services, key: MediaKey): void {
  db.delete(media).where(isItem(key)).run();
  db.insert(fileErasures).values(key).run();
}

export async function eraseDueFiles(services: Services): Promise<void> {
  const { db } = services;
  const due = db.select().from(fileErasures).limit(FILES_AT_ONCE).all();
  if (due.length === 0) return;

  for (const { reportId, mediaId } of due) {
    // Phones choose the ids, so one may be back in use, with files that must stay.
    if (mediaId === null) {
      if (!reportExists(services, reportId)) await eraseReportFiles(services, reportId);
    } else if (!findItem(services, { reportId, mediaId })) {
      eraseMediaFiles(services, { reportId, mediaId });
    }
  }
  const ids = due.map(({ id }) => id);
  eraseForGood(db, () => db.delete(fileErasures).where(inArray(fileErasures.id, ids)).run());
}
