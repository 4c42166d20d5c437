import { TestDevice } from '@tutanak/test/device/test-device';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { createConnection } from '../session/connection.ts';
import { TokenKeeper } from './token-keeper.ts';

async function signedIn(world) {
  const { session } = await world.signIn('ayse');
  const device = new TestDevice(world);
  const { keychain, secrets } = device;
  const tokens = new TokenKeeper(
    createConnection(device, world.url).publicApi,
    keychain,
    session.account.id,
  );
  await tokens.keep(session);
  return { tokens, keychain, secrets, session };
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

test('a phone whose token was stolen and used ends the thief’s sign-in', async ({ world }) => {
  const { tokens, session } = await signedIn(world);
  const thief = createConnection(new TestDevice(world), world.url).publicApi;
  const stolen = await thief.refresh((await thief.refresh(session.refreshToken)).refreshToken);

  await expect(tokens.refresh()).rejects.toMatchObject({ code: 'unauthenticated' });

  await expect(thief.refresh(stolen.refreshToken)).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});
