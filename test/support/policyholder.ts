import type { InsurerPolicy, Policy, PolicyList } from '@tutanak/domain';
import { IDENTITIES } from '../../dev/identities.ts';
import type { World } from './world.ts';

/**
 * Ayşe over HTTP, with her two policies in the server's cache. The traffic one ends in 20 days.
 * From here on the insurer's answer stays as it is, whatever the clock says, until a test changes it.
 */
export async function policyholder(world: World) {
  const { insurer } = world.services;
  const driver = await world.signIn('ayse');
  const [traffic, comprehensive] = await insurer.fetchPolicies(IDENTITIES.ayse.nationalId);

  const stage = {
    driver,
    traffic,
    comprehensive,
    insurerAnswers(policies: InsurerPolicy[]) {
      insurer.fetchPolicies = async () => policies;
    },
    insurerFails() {
      insurer.fetchPolicies = () => Promise.reject(new Error('The insurer is down.'));
    },
    list: () => driver.call<PolicyList>('GET', '/v1/policies'),
    refresh: () => driver.call<PolicyList>('POST', '/v1/policies/refresh'),
    remind: ({ id }: InsurerPolicy, remindRenewal = true) =>
      driver.call<Policy>('PUT', '/v1/policies/reminder', { policyId: id, remindRenewal }),
  };
  stage.insurerAnswers([traffic, comprehensive]);
  return { ...stage, cached: await stage.list() };
}
