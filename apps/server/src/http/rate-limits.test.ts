import { openWorld } from '@tutanak/test/world';
import { expect, onTestFinished, test } from 'vitest';

const LIMIT = 10;
const PAGE = '/claim/7d0c1a52-6f0e-4c57-9d55-0b5e6a3f1c11';

async function limitedWorld(trustedProxies = ['loopback']) {
  const requestsPerMinute = { user: LIMIT, address: LIMIT };
  const world = await openWorld({ settings: { requestsPerMinute, trustedProxies } });
  onTestFinished(world.close);
  return world;
}

function useUpLimit(request) {
  return Promise.all(Array.from({ length: LIMIT }, request));
}

async function statusFrom(world, forwardedFor) {
  return (await world.http.get(PAGE, { headers: { 'x-forwarded-for': forwardedFor } })).status;
}

test('a user past the limit is told when to come back', async () => {
  const ayse = await (await limitedWorld()).signIn('ayse');
  await useUpLimit(() => ayse.list());

  const response = await ayse.request('GET', '/v1/reports');

  expect(await response.json()).toEqual({ code: 'rate_limited' });
  expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
});

test('users who share an address do not share a limit', async () => {
  const world = await limitedWorld();
  const ayse = await world.signIn('ayse');
  await useUpLimit(() => ayse.list());

  expect(await (await world.signIn('burak')).list()).toEqual([]);
});

test('behind a proxy, each visitor has a limit of their own', async () => {
  const world = await limitedWorld();
  await useUpLimit(() => statusFrom(world, '192.0.2.1'));

  expect(await statusFrom(world, '192.0.2.1')).toBe(429);
  expect(await statusFrom(world, '192.0.2.2')).toBe(200);
});

test('an address that the visitor wrote before the proxy’s is not believed', async () => {
  const world = await limitedWorld();
  await useUpLimit(() => statusFrom(world, '192.0.2.1'));

  expect(await statusFrom(world, '192.0.2.99, 192.0.2.1')).toBe(429);
});

test('only a trusted proxy may name the visitor', async () => {
  const world = await limitedWorld(['198.51.100.7']);
  await useUpLimit(() => statusFrom(world, '192.0.2.1'));

  expect(await statusFrom(world, '192.0.2.2')).toBe(429);
});

test('a flood of page views does not stop sign-in from the same network', async () => {
  const world = await limitedWorld();
  await useUpLimit(() => world.http.get(PAGE));

  expect(await (await world.signIn('ayse')).list()).toEqual([]);
});
