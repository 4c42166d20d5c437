import { readFile } from 'node:fs/promises';
import { isDocument, type MediaItem } from '@tutanak/domain';
import sharp from 'sharp';
import { Refusal } from '../http/refusal.ts';
import { mediaPath } from '../report-store/files.ts';
import { requireParty } from '../report-store/load.ts';
import { requireItem, type MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';

const THUMBNAIL_SIDE = 320;

export function viewUploadedItem(services: Services, userId: string, key: MediaKey): MediaItem {
  const { role } = requireParty(services, userId, key.reportId);
  const item = requireItem(services, key);
  const isOthersDocument = isDocument(item.kind) && item.role !== role;
  if (item.status !== 'uploaded' || isOthersDocument) throw new Refusal('not_found');
  return item;
}

/** Made when it is asked for, which is once: the other driver's phone keeps it. */
export async function makeThumbnail(
  services: Services,
  userId: string,
  key: MediaKey,
): Promise<Buffer> {
  if (viewUploadedItem(services, userId, key).kind === 'video') throw new Refusal('not_found');
  const photo = await readFile(mediaPath(services, key.reportId, key.mediaId));
  return sharp(photo, { failOn: 'error', autoOrient: true })
    .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE)
    .jpeg()
    .toBuffer();
}
