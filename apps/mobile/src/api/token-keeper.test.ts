import { TestDevice } from '@tutanak/test/device/test-device';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { createHttp } from './http.ts';
import { TokenKeeper } from './token-keeper.ts';

async function signedIn(world) {
  const { session } = await world.signIn('ayse');
  const { network, keychain, secrets } = new TestDevice(world);
  const tokens = new TokenKeeper(createHttp(network, world.url), keychain, session.account.id);
  await tokens.keep(session);
  return { tokens, keychain, secrets };
}

test('signing out removes the refresh token even when the keychain cannot be read', async ({
  world,
}) => {
  const { tokens, keychain, secrets } = await signedIn(world);
  keychain.get = () => Promise.reject(new Error('locked'));

  await tokens.discard();

  expect(secrets.size).toBe(0);
});

test('a refresh that is asked for during a sign-out does not bring the token back', async ({
  world,
}) => {
  const { tokens, secrets } = await signedIn(world);

  await Promise.allSettled([tokens.discard(), tokens.refresh()]);

  expect(secrets.size).toBe(0);
});
