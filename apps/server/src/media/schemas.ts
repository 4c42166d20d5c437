import { MEDIA_KINDS } from '@tutanak/domain';
import Joi from 'joi';
import { instant, oneOf, sha256, uuid } from '../http/validation.ts';
import { coordinates } from '../reports/schemas.ts';

export const mediaParams = Joi.object({ reportId: uuid, mediaId: uuid });

/** What a report's fingerprint covers of a file. */
export const mediaFacts = Joi.object({
  kind: oneOf(MEDIA_KINDS),
  sha256,
  takenAt: instant.allow(null),
  coordinates: coordinates.allow(null),
});

export const fileMeasures = {
  sizeBytes: Joi.number().integer().min(1),
  durationSec: Joi.number().min(0).allow(null),
};

export const mediaDeclaration = mediaFacts.keys(fileMeasures);

export const uploadQuery = Joi.object({ expires: Joi.string(), signature: Joi.string() });
