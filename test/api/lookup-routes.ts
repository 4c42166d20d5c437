import type { PolicyList } from '@tutanak/domain';
import { Driver } from '@tutanak/test/driver';
import type { World } from '@tutanak/test/world';

/** The catalogue's examples for policies and damage queries. */
export const LOOKUP_ROUTES = {
  'GET /v1/policies': async (_world, ayse) => {
    await ayse.call('POST', '/v1/policies/refresh');
    return {};
  },
  'POST /v1/policies/refresh': () => ({}),
  'PUT /v1/policies/reminder': async (_world, ayse) => {
    const [policy] = (await ayse.call<PolicyList>('GET', '/v1/policies')).policies;
    return { body: { policyId: policy.id, remindRenewal: !policy.remindRenewal } };
  },

  'POST /v1/chassis-decodings': () => ({ body: { chassis: 'NM435600006A10101' } }),
  'POST /v1/damage-queries': () => ({ body: { inputType: 'plate', inputValue: '34ABC12' } }),
  'GET /v1/damage-queries': () => ({}),
  'GET /v1/damage-query-notes': () => ({}),
  'GET /v1/damage-queries/:queryId': aboutDamageQuery,
  'GET /v1/damage-queries/:queryId/pdf': async (world, ayse) => ({
    ...(await aboutDamageQuery(world, ayse)),
    query: { language: 'en' },
  }),
  'PUT /v1/damage-queries/:queryId/saved': aboutDamageQuery,
  'POST /v1/damage-query-copies': async (_world, ayse) => ({
    body: { sealedCopy: (await ayse.queryPlate()).sealedCopy },
  }),
  'PUT /v1/damage-queries/:queryId/note': async (world, ayse) => ({
    ...(await aboutDamageQuery(world, ayse)),
    body: { note: 'Galeride gördüm' },
  }),
  'DELETE /v1/damage-queries/:queryId': aboutDamageQuery,
};

async function aboutDamageQuery(_world: World, ayse: Driver) {
  return { params: { queryId: (await ayse.queryPlate()).id } };
}
