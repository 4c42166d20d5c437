import type { PolicyList } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { nationalIdOf } from '../auth/users.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export async function policyRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get('/v1/policies', async ({ caller }): Promise<PolicyList> => {
    const nationalId = await nationalIdOf(services, caller.userId);
    const policies = await services.insurer.fetchPolicies(nationalId).catch((cause: unknown) => {
      throw new Refusal('insurer_unavailable', { cause });
    });
    return {
      policies: policies.map((policy) => ({ ...policy, remindRenewal: false })),
      fetchedAt: services.now().toISOString(),
      refreshFailed: false,
    };
  });
}
