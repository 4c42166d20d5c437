import { CRASH_LIMITS, HOUR, type Crash } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { instant } from '../http/validation.ts';
import type { Services } from '../services.ts';

// A phone that crashes in a loop must not use up the monitor's allowance.
const CRASHES_PER_USER = { max: 30, timeWindow: HOUR };

const text = Joi.string().allow('');

const crash = Joi.object({
  name: text.max(CRASH_LIMITS.name),
  message: text.max(CRASH_LIMITS.message),
  stack: text.max(CRASH_LIMITS.stack),
  release: text.max(CRASH_LIMITS.release),
  occurredAt: instant,
});

export async function crashRoutes(app: FastifyInstance, { monitor }: Services): Promise<void> {
  app.post<{ Body: Crash }>(
    '/v1/crashes',
    { schema: { body: crash }, config: { rateLimit: CRASHES_PER_USER } },
    ({ caller: { userId }, body: { name, message, stack, release, occurredAt }, log }, reply) => {
      const error = Object.assign(new Error(message), { name, stack });
      log.error({ err: error, userId, release }, 'the app crashed');
      monitor?.report(error, { source: 'app', userId, release, occurredAt });
      return reply.status(204).send();
    },
  );
}
