import { HOUR, type ReminderChoice } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';
import { cachedPolicies, currentPolicies, refreshPolicies } from './cache.ts';
import { turnReminderOff, turnReminderOn, withReminders } from './reminders.ts';

/** Each forced refresh is a call to the insurer. */
const FORCED_REFRESHES: Quota = {
  name: 'policy_refreshes',
  limits: [{ uses: 60, within: HOUR }],
  refusal: 'rate_limited',
};

// The id is the insurer's own, of any shape and length, so it travels in the body and not the path.
const reminderChoice = Joi.object({ policyId: Joi.string(), remindRenewal: Joi.boolean() });

export async function policyRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get('/v1/policies', ({ caller }) => currentPolicies(services, caller.userId));

  app.post('/v1/policies/refresh', ({ caller: { userId } }) => {
    requireQuota(services, userId, FORCED_REFRESHES);
    spendQuota(services, userId, FORCED_REFRESHES);
    return refreshPolicies(services, userId);
  });

  app.put<{ Body: ReminderChoice }>(
    '/v1/policies/reminder',
    { schema: { body: reminderChoice } },
    ({ caller: { userId }, body }) => {
      const policy = cachedPolicies(services, userId).find(({ id }) => id === body.policyId);
      if (!policy) throw new Refusal('not_found');
      if (body.remindRenewal) turnReminderOn(services, userId, policy);
      else turnReminderOff(services, userId, policy);
      return withReminders(services, userId, [policy])[0];
    },
  );
}
