import { FAULT_SHARES, VERDICT_STATUSES, type Instant, type Verdict } from '@tutanak/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { Webhook } from 'standardwebhooks';
import { Refusal } from '../http/refusal.ts';
import { instant, oneOf } from '../http/validation.ts';
import { insurerRefText, reasonText } from '../insurer/submission-replies.ts';
import type { Services } from '../services.ts';
import { recordVerdict } from './verdicts.ts';

type Callback = Omit<Verdict, 'decidedAt'> & { insurerRef: string; decidedAt?: Instant };

const faultShare = Joi.number().valid(...FAULT_SHARES);

const callback = Joi.object({
  insurerRef: insurerRefText,
  status: oneOf(VERDICT_STATUSES),
  decidedAt: instant.empty(null).optional(),
  reason: reasonText.empty('').allow(null).optional().default(null),
  faultShares: Joi.object({ A: faultShare, B: faultShare }).allow(null).optional().default(null),
}).unknown();

export async function callbackRoutes(app: FastifyInstance, services: Services): Promise<void> {
  const webhook = new Webhook(services.settings.callbackSecret);

  // The signature covers the exact bytes, so the body stays text until it has been checked.
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (_request, text, done) => {
    done(null, text);
  });

  async function verifySignature(request: FastifyRequest): Promise<void> {
    try {
      request.body = webhook.verify(
        String(request.body),
        request.headers as Record<string, string>,
      );
    } catch (cause) {
      throw new Refusal(cause instanceof SyntaxError ? 'invalid_request' : 'signature_invalid');
    }
  }

  app.post<{ Body: Callback }>(
    '/v1/insurer/verdicts',
    { preValidation: verifySignature, schema: { body: callback } },
    ({ body, headers }, reply) => {
      const {
        insurerRef,
        status,
        reason,
        faultShares,
        decidedAt = services.now().toISOString(),
      } = body;
      recordVerdict(services, insurerRef, String(headers['webhook-id']), {
        status,
        reason,
        faultShares,
        decidedAt,
      });
      return reply.status(204).send();
    },
  );
}
