import { MEDIA_KINDS } from '@tutanak/domain';
import Joi from 'joi';
import { Refusal } from '../http/refusal.ts';
import { instant, oneOf, uuid } from '../http/validation.ts';
import { coordinates } from '../reports/schemas.ts';
import type { Chunk } from './uploads.ts';

const CONTENT_RANGE = /^bytes (\d{1,10})-(\d{1,10})\/(\d{1,10})$/;

export const mediaParams = Joi.object({ reportId: uuid, mediaId: uuid });

export const mediaDeclaration = Joi.object({
  kind: oneOf(MEDIA_KINDS),
  sizeBytes: Joi.number().integer().min(1),
  sha256: Joi.string().pattern(/^[\da-f]{64}$/),
  durationSec: Joi.number().min(0).allow(null),
  takenAt: instant.allow(null),
  coordinates: coordinates.allow(null),
});

export const uploadQuery = Joi.object({ expires: Joi.string(), signature: Joi.string() });

export function parseChunk(contentRange = '', bytes: Buffer = Buffer.alloc(0)): Chunk {
  const [start = NaN, end = NaN, fileSize = NaN] =
    CONTENT_RANGE.exec(contentRange)?.slice(1).map(Number) ?? [];
  const describesBytes = start <= end && end < fileSize && end - start + 1 === bytes.length;
  if (!describesBytes) throw new Refusal('invalid_request');
  return { start, fileSize, bytes };
}
