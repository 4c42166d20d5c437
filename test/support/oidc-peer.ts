import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { Provider } from 'oidc-provider';
import { IDENTITIES } from '../../dev/identities.ts';
import { LOOPBACK_TLS } from './tls.ts';

const CLIENT = { clientId: 'tutanak', clientSecret: 'the-oidc-client-secret' };
const SCOPE = 'openid profile';
const LIFETIMES = { AccessToken: 600, Grant: 600, IdToken: 600, Interaction: 600, Session: 600 };

/** A real OpenID provider on loopback, which knows the test identities. */
export async function openOidcPeer(callbackUrl: string) {
  const server = createServer(LOOPBACK_TLS);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = `https://127.0.0.1:${server.address().port}`;
  const provider = createProvider(url, callbackUrl);

  async function logIn(request, response, accountId) {
    if (!accountId)
      return provider.interactionFinished(request, response, { error: 'access_denied' });
    const grant = new provider.Grant({ accountId, clientId: CLIENT.clientId });
    grant.addOIDCScope(SCOPE);
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    return provider.interactionFinished(request, response, result);
  }

  server.on('request', (request, response) =>
    request.url.startsWith('/interaction/')
      ? logIn(request, response, request.headers['x-identity'])
      : provider.callback()(request, response),
  );

  /** Plays the browser, up to the address that leads back. Nobody's name refuses to sign in. */
  async function visit(signInUrl: string, name = '') {
    const cookies = [];
    let location = new URL(signInUrl);
    while (location.origin === url) {
      const headers = { cookie: cookies.join('; '), 'x-identity': name };
      const response = await fetch(location, { headers, redirect: 'manual' });
      if (response.status !== 303) throw new Error(await response.text());
      cookies.push(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]));
      location = new URL(response.headers.get('location'), url);
    }
    return location;
  }

  return {
    url,
    ...CLIENT,
    scope: SCOPE,
    nationalIdClaim: 'tckn',
    visit,
    close: () => void server.close(),
  };
}

function createProvider(issuer: string, callbackUrl: string) {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  return new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT.clientId,
        client_secret: CLIENT.clientSecret,
        redirect_uris: [callbackUrl],
      },
    ],
    claims: { openid: ['sub'], profile: ['name', 'tckn'] },
    findAccount: (_context, sub) => ({
      accountId: sub,
      claims: () => ({ sub, name: IDENTITIES[sub].fullName, tckn: IDENTITIES[sub].nationalId }),
    }),
    pkce: { required: () => true },
    features: { devInteractions: { enabled: false } },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    ttl: LIFETIMES,
    adapter: memoryAdapter,
  });
}

// The provider's own adapter would do, but prints a warning.
function memoryAdapter() {
  const records = new Map();
  return {
    upsert: async (id, record) => records.set(id, record),
    find: async (id) => records.get(id),
    findByUid: async (uid) => records.values().find((record) => record.uid === uid),
    consume: async (id) => Object.assign(records.get(id), { consumed: true }),
    destroy: async (id) => records.delete(id),
  };
}
