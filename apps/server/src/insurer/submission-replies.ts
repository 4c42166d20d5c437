import type { PhonesByRole } from '@tutanak/domain';
import Joi from 'joi';
import { insurerPhones } from './lookup-replies.ts';

export const insurerRefText = Joi.string().max(100);
export const reasonText = Joi.string().max(2000);

const phones = Joi.object(insurerPhones).empty(null).optional();

/** Its `receivedAt` is of no use to us, so no spelling of it can fail a delivery. */
export const receiptReply = Joi.object<{ insurerRef: string; phones?: PhonesByRole }>({
  insurerRef: insurerRefText,
  phones: Joi.object({ A: phones, B: phones }).empty(null).optional(),
});

export const refusalReply = Joi.object<{ reason: string }>({ reason: reasonText });
