import { MEDIA_KINDS } from '@tutanak/domain';
import Joi from 'joi';
import { instant, oneOf, uuid } from '../http/validation.ts';
import { coordinates } from '../reports/schemas.ts';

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
