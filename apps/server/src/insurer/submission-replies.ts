import type { Instant } from '@tutanak/domain';
import Joi from 'joi';
import { instant } from '../http/validation.ts';

export const insurerRefText = Joi.string().max(100);
export const reasonText = Joi.string().max(2000);

export const receiptReply = Joi.object<{ insurerRef: string; receivedAt: Instant }>({
  insurerRef: insurerRefText,
  receivedAt: instant,
});

export const refusalReply = Joi.object<{ reason: string }>({ reason: reasonText });
