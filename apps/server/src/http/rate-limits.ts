import rateLimit, { type RateLimitPluginOptions } from '@fastify/rate-limit';
import { MINUTE } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal.ts';

const EACH_MINUTE: RateLimitPluginOptions = {
  timeWindow: MINUTE,
  cache: 50_000,
  errorResponseBuilder: () => new Refusal('rate_limited'),
  // No phone reads these, and each poll would carry them.
  addHeadersOnExceeding: {
    'x-ratelimit-limit': false,
    'x-ratelimit-remaining': false,
    'x-ratelimit-reset': false,
  },
};

/** For a signed-in scope. The address would not do: whole mobile networks share one. */
export function limitEachUser(scope: FastifyInstance, max: number): void {
  scope.register(rateLimit, { ...EACH_MINUTE, max, keyGenerator: ({ caller }) => caller.userId });
}

export function limitEachAddress(scope: FastifyInstance, max: number): void {
  scope.register(rateLimit, { ...EACH_MINUTE, max });
}
