import type { MediaItem } from '@tutanak/domain';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import { prepared, transact } from '../db/database.ts';
import { media, removedMedia } from '../db/schema/media.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { recordProgress } from './changes.ts';

export interface MediaKey {
  reportId: string;
  mediaId: string;
}

const itemByKey = prepared((db) =>
  db
    .select()
    .from(media)
    .where(
      and(
        eq(media.reportId, sql.placeholder('reportId')),
        eq(media.id, sql.placeholder('mediaId')),
      ),
    )
    .prepare(),
);

export function findItem({ db }: Services, { reportId, mediaId }: MediaKey): MediaItem | undefined {
  return itemByKey(db).get({ reportId, mediaId });
}

export function requireItem(services: Services, key: MediaKey): MediaItem {
  const item = findItem(services, key);
  if (!item) throw new Refusal('not_found');
  return item;
}

export function recordUploadProgress(
  services: Services,
  key: MediaKey,
  progress: Partial<Pick<MediaItem, 'status' | 'uploadedAt' | 'durationSec'>>,
): void {
  transact(services.db, () => {
    services.db.update(media).set(progress).where(isItem(key)).run();
    recordProgress(services, key.reportId);
  });
}

export function markRemoved({ db }: Services, key: MediaKey): void {
  db.insert(removedMedia)
    .values({ reportId: key.reportId, id: key.mediaId })
    .onConflictDoNothing()
    .run();
}

export function wasRemoved({ db }: Services, { reportId, mediaId }: MediaKey): boolean {
  const removal = db
    .select()
    .from(removedMedia)
    .where(and(eq(removedMedia.reportId, reportId), eq(removedMedia.id, mediaId)))
    .get();
  return removal !== undefined;
}

export function isItem({ reportId, mediaId }: MediaKey): SQL | undefined {
  return and(eq(media.reportId, reportId), eq(media.id, mediaId));
}
