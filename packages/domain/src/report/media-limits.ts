import type { ErrorCode } from '../errors.ts';
import { isDocument, type MediaDeclaration, type MediaItem, type MediaKind } from './media.ts';
import type { Role } from './party.ts';

export const MEGABYTE = 1024 * 1024;

/** A count is for the whole report, but a document's for each driver. A size is for one file. */
export const MEDIA_LIMITS = {
  photo: { count: 10, sizeBytes: 10 * MEGABYTE },
  video: { count: 1, sizeBytes: 100 * MEGABYTE },
  licence: { count: 1, sizeBytes: 10 * MEGABYTE },
  certificate: { count: 1, sizeBytes: 10 * MEGABYTE },
} as const;

export const MAX_VIDEO_SECONDS = 60;

// A recording that was stopped at 60 seconds measures a little more.
const VIDEO_GRACE_SECONDS = 1;

/** How the phone re-encodes every photo, as JPEG. */
export const PHOTO_ENCODING = { longSide: 2048, quality: 0.6 } as const;

/** In pixels. A few bytes of JPEG can claim a size that takes gigabytes to decode. */
export const MAX_PHOTO_SIDE = 4096;

export const UPLOAD_CHUNK_BYTES = MEGABYTE;

export function freeSlots(
  media: Pick<MediaItem, 'role' | 'kind'>[],
  kind: MediaKind,
  role: Role,
): number {
  const taken = media.filter(
    (item) => item.kind === kind && (!isDocument(kind) || item.role === role),
  ).length;
  return Math.max(MEDIA_LIMITS[kind].count - taken, 0);
}

export function noSlotRefusal(kind: MediaKind): ErrorCode {
  return isDocument(kind) ? 'document_limit' : `${kind}_limit`;
}

export function brokenLimit({
  kind,
  sizeBytes,
  durationSec,
}: Pick<MediaDeclaration, 'kind' | 'sizeBytes' | 'durationSec'>):
  'video_too_long' | 'media_too_large' | null {
  if ((durationSec ?? 0) > MAX_VIDEO_SECONDS + VIDEO_GRACE_SECONDS) return 'video_too_long';
  return sizeBytes > MEDIA_LIMITS[kind].sizeBytes ? 'media_too_large' : null;
}
