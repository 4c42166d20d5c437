import { DAY, MINUTE } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

const refresh = (world, { refreshToken }) =>
  world.http.post('/v1/auth/refresh', { json: { refreshToken } }).json();

async function statusWith(world, { accessToken }) {
  const headers = { authorization: `Bearer ${accessToken}` };
  return (await world.http.get('/v1/reports', { headers })).status;
}

test('a made-up access token is refused', async ({ world }) => {
  expect(await statusWith(world, { accessToken: 'made.up.token' })).toBe(401);
});

test('an access token expires', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  world.passTime(16 * MINUTE);

  expect(await statusWith(world, session)).toBe(401);
});

test('a lost refresh reply does not sign the user out', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  await refresh(world, session);

  const retried = await refresh(world, session);

  expect(await statusWith(world, await refresh(world, retried))).toBe(200);
});

test('a refresh that arrives late leaves the phone’s token working', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  const held = await refresh(world, session);

  await refresh(world, session);

  expect(await statusWith(world, await refresh(world, held))).toBe(200);
});

test('a token is refused once its successor was used', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  await refresh(world, await refresh(world, session));

  expect(await refresh(world, session)).toEqual({ code: 'unauthenticated' });
});

test('a refresh that arrives after its successor was used signs nobody out', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  const newest = await refresh(world, await refresh(world, session));

  await refresh(world, session);

  expect(await statusWith(world, await refresh(world, newest))).toBe(200);
});

test('each use gives a sign-in another 180 days', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  world.passTime(179 * DAY);
  const renewed = await refresh(world, session);
  world.passTime(179 * DAY);

  expect(await statusWith(world, await refresh(world, renewed))).toBe(200);
});

test('a sign-in unused for 180 days has ended', async ({ world }) => {
  const { session } = await world.signIn('ayse');
  world.passTime(180 * DAY);

  expect(await refresh(world, session)).toEqual({ code: 'unauthenticated' });
});

test('signing out stops the access token at once', async ({ world }) => {
  const { session } = await world.signIn('ayse');

  await world.http.post('/v1/auth/sign-out', { json: { refreshToken: session.refreshToken } });

  expect(await statusWith(world, session)).toBe(401);
});
