import type { NewSession } from '@tutanak/domain';
import ky, { type KyInstance } from 'ky';
import { hashSecret, randomSecret } from '../../apps/server/src/auth/secrets.ts';
import { FakeAuthProvider } from '../../dev/fake-auth.ts';
import { APP_HEADERS, Driver } from './driver.ts';

/** Speaks to the server as today's app does, but gives every response as it came. */
export function httpTo(baseUrl: string) {
  return ky.create({
    baseUrl,
    headers: APP_HEADERS,
    retry: 0,
    timeout: false,
    throwHttpErrors: false,
    redirect: 'manual',
  });
}

/** Plays the browser at the sign-in service, and gives the address that leads back to the server. */
type Visit = (signInUrl: string) => Promise<string | URL>;

export function visitAs(name: string, provider = new FakeAuthProvider()): Visit {
  return (url) => provider.callbackPath(new URL(url).searchParams.get('state'), name);
}

export async function signInCode(http: KyInstance, visit: Visit) {
  const codeVerifier = randomSecret();
  const json = { codeChallenge: hashSecret(codeVerifier), redirectUri: 'tutanak://welcome' };
  const { url } = await http.post('/v1/auth/sign-ins', { json }).json<{ url: string }>();
  const { headers } = await http.get(await visit(url));
  return { code: new URL(headers.get('location')).searchParams.get('code'), codeVerifier };
}

export async function signInWith(http: KyInstance, json: { code: string; codeVerifier: string }) {
  return new Driver(http, await http.post('/v1/auth/sessions', { json }).json<NewSession>());
}

/** Signs a test identity in at a dev server that runs in another process. */
export async function signInAt(baseUrl: string, name: string) {
  const http = httpTo(baseUrl);
  return signInWith(http, await signInCode(http, visitAs(name)));
}
