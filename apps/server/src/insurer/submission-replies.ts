import { parseInsurerPhone, type PhonesByRole } from '@tutanak/domain';
import Joi from 'joi';

export const insurerRefText = Joi.string().max(100);
export const reasonText = Joi.string().max(2000);

/** A number that cannot be read is left out. It must not keep a report undelivered. */
const phone = Joi.any()
  .optional()
  .custom((given: unknown) => {
    const parsed = parseInsurerPhone(String(given));
    return parsed.ok ? parsed.value : undefined;
  });
const phones = Joi.object({ claimsPhone: phone, towPhone: phone }).empty(null).optional();

/** Its `receivedAt` is of no use to us, so no spelling of it can fail a delivery. */
export const receiptReply = Joi.object<{ insurerRef: string; phones?: PhonesByRole }>({
  insurerRef: insurerRefText,
  phones: Joi.object({ A: phones, B: phones }).empty(null).optional(),
});

export const refusalReply = Joi.object<{ reason: string }>({ reason: reasonText });
