import { openOidcPeer } from '@tutanak/test/oidc-peer';
import { afterAll, expect, test } from 'vitest';
import { oidcProvider } from './oidc-provider.ts';
import { randomSecret } from './secrets.ts';

const VISIT = {
  state: randomSecret(),
  secret: randomSecret(),
  callbackUrl: 'https://tutanak.example/auth/callback',
};

const peer = await openOidcPeer(VISIT.callbackUrl);
afterAll(peer.close);

async function signIn(name, { settings, returningVisit } = {}) {
  const provider = oidcProvider({ ...peer, ...settings });
  const { searchParams } = await peer.visit(await provider.authorizationUrl(VISIT), name);
  return provider.identify(searchParams, { ...VISIT, ...returningVisit });
}

test('signing in gives the name and the identity number', async () => {
  expect(await signIn('ayse')).toEqual({ fullName: 'Ayşe Deneme', nationalId: '11111111110' });
});

test('a user who says no is refused, and that is no failure', async () => {
  expect(await signIn()).toBe('refused');
});

test('a code is useless without the secret of its visit', async () => {
  await expect(
    signIn('ayse', { returningVisit: { secret: randomSecret() } }),
  ).rejects.toMatchObject({
    error: 'invalid_grant',
  });
});

test('a wrong client secret is a failure', async () => {
  await expect(signIn('ayse', { settings: { clientSecret: 'wrong' } })).rejects.toMatchObject({
    status: 401,
  });
});

test('a claim that holds no identity number signs nobody in', async () => {
  await expect(signIn('ayse', { settings: { nationalIdClaim: 'sub' } })).rejects.toThrow(
    'no valid identity number',
  );
});
