import { MINUTE } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { expect, vi } from 'vitest';
import { randomSecret } from './secrets.ts';

const begin = (world, redirectUri = 'tutanak://welcome') =>
  world.http
    .post('/v1/auth/sign-ins', { json: { codeChallenge: randomSecret(), redirectUri } })
    .json();
const exchange = (world, json) => world.http.post('/v1/auth/sessions', { json }).json();

test('signing in gives the account with its identity number masked', async ({ world }) => {
  const { session } = await world.signIn('ayse');

  expect(session.account).toMatchObject({ fullName: 'Ayşe Deneme', maskedId: '11*******10' });
});

test('signing in again finds the same account', async ({ world }) => {
  const first = await world.signIn('ayse');
  const second = await world.signIn('ayse');

  expect(second.session.account.id).toBe(first.session.account.id);
});

test('a code is useless without its verifier', async ({ world }) => {
  const { code } = await world.signInCode('ayse');

  expect(await exchange(world, { code, codeVerifier: randomSecret() })).toEqual({
    code: 'sign_in_expired',
  });
});

test('a code works once', async ({ world }) => {
  const code = await world.signInCode('ayse');
  await exchange(world, code);

  expect(await exchange(world, code)).toEqual({ code: 'sign_in_expired' });
});

test('a code expires', async ({ world }) => {
  const code = await world.signInCode('ayse');
  world.passTime(3 * MINUTE);

  expect(await exchange(world, code)).toEqual({ code: 'sign_in_expired' });
});

test('a sign-in never returns to an address that is not the app’s', async ({ world }) => {
  expect(await begin(world, 'https://elsewhere.example')).toEqual({ code: 'not_allowed' });
});

test('a refusal at the sign-in service leads back to the app', async ({ world }) => {
  const { url } = await begin(world);

  expect(await world.chooseIdentity(url, 'nobody')).toBe('tutanak://welcome?error=refused');
});

test('a failure of the sign-in service leads back to the app', async ({ world }) => {
  const { url } = await begin(world);
  vi.spyOn(world.services.authProvider, 'identify').mockRejectedValue(new Error('timed out'));

  expect(await world.chooseIdentity(url, 'ayse')).toBe('tutanak://welcome?error=unavailable');
});
