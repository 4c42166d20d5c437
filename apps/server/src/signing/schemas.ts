import {
  CONTENT_FORMATS,
  MAX_SIGNATURE_POINTS,
  MEDIA_LIMITS,
  parseFullName,
  parseNationalId,
  SIGNATURE_BOX,
  type Role,
  type Signature,
} from '@tutanak/domain';
import Joi from 'joi';
import { instant, oneOf, parsedBy, sha256, uuid } from '../http/validation.ts';
import { mediaFacts } from '../media/schemas.ts';
import { partySection, scene } from '../reports/schemas.ts';

const point = Joi.array().ordered(
  Joi.number().integer().min(0).max(SIGNATURE_BOX.width).required(),
  Joi.number().integer().min(0).max(SIGNATURE_BOX.height).required(),
);
const stroke = Joi.array().min(1).items(point);
const signature = Joi.array()
  .min(1)
  .items(stroke)
  .custom((strokes: Signature, helpers) =>
    strokes.flat().length > MAX_SIGNATURE_POINTS ? helpers.error('array.max') : strokes,
  );

const mediaItem = mediaFacts.keys({ id: uuid, role: oneOf(['A']) });

const content = Joi.object({
  id: uuid,
  format: Joi.valid(...CONTENT_FORMATS),
  scene,
  parties: Joi.array().ordered(party('A', Joi.string()), party('B', parsedBy(parseFullName))),
  media: Joi.array()
    .max(MEDIA_LIMITS.photo.count + MEDIA_LIMITS.video.count)
    .items(mediaItem.optional())
    .unique('id'),
});

export const signedVersionWrite = Joi.object({
  // Checked but not tidied: the fingerprint is of the text as it was signed.
  content: content.raw(),
  fingerprint: sha256,
  signatures: Joi.object({ A: signature, B: signature }),
  signedAt: instant,
  nationalId: parsedBy(parseNationalId).allow(null),
});

function party(role: Role, fullName: Joi.StringSchema): Joi.ObjectSchema {
  const maskedId = Joi.string().pattern(/^\w{2}\*{1,16}\w{2}$/);
  return Joi.object({ role: oneOf([role]), fullName, maskedId, section: partySection }).required();
}
