import {
  CONTENT_FORMATS,
  DOCUMENT_KINDS,
  GUEST_ID_KINDS,
  MAX_SIGNATURE_POINTS,
  MEDIA_LIMITS,
  parseFullName,
  parsePassportNo,
  ROLES,
  SIGNATURE_BOX,
  type Role,
  type Strokes,
} from '@tutanak/domain';
import Joi from 'joi';
import { instant, oneOf, parsedBy, sha256, uuid } from '../http/validation.ts';
import { fileMeasures, mediaFacts } from '../media/schemas.ts';
import { partySection, scene } from '../reports/schemas.ts';

const point = Joi.array().ordered(
  Joi.number().integer().min(0).max(SIGNATURE_BOX.width).required(),
  Joi.number().integer().min(0).max(SIGNATURE_BOX.height).required(),
);
const stroke = Joi.array().min(1).items(point);
const strokes = Joi.array()
  .min(1)
  .items(stroke)
  .custom((drawn: Strokes, helpers) =>
    drawn.flat().length > MAX_SIGNATURE_POINTS ? helpers.error('array.max') : drawn,
  );

const signature = Joi.alternatives().conditional(Joi.array(), {
  then: strokes,
  otherwise: Joi.object({ typedName: parsedBy(parseFullName) }),
});

const MOST_FILES =
  MEDIA_LIMITS.photo.count + MEDIA_LIMITS.video.count + ROLES.length * DOCUMENT_KINDS.length;

const mediaItem = mediaFacts.keys({ id: uuid, role: oneOf(ROLES) });

const content = Joi.object({
  id: uuid,
  format: Joi.valid(...CONTENT_FORMATS),
  scene,
  parties: Joi.array().ordered(party('A', Joi.string()), party('B', parsedBy(parseFullName))),
  media: Joi.array().max(MOST_FILES).items(mediaItem.optional()).unique('id'),
});

export const signedVersionWrite = Joi.object({
  // Checked but not tidied: the fingerprint is of the text as it was signed.
  content: content.raw(),
  fingerprint: sha256,
  signatures: Joi.object({ A: signature, B: signature }),
  signedAt: instant,
  guestIdKind: oneOf(GUEST_ID_KINDS),
  // An identity number has a passport number's form too.
  clockWasWrong: Joi.boolean().optional(),
  guestNumber: parsedBy(parsePassportNo).allow(null),
  files: Joi.array()
    .max(MOST_FILES)
    .items(Joi.object({ id: uuid, ...fileMeasures }).optional()),
});

function party(role: Role, fullName: Joi.StringSchema): Joi.ObjectSchema {
  const maskedId = Joi.string().pattern(/^\w{2}\*{1,16}\w{2}$/);
  return Joi.object({ role: oneOf([role]), fullName, maskedId, section: partySection }).required();
}
