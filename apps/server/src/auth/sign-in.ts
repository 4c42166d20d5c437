import { instantAfter, MINUTE, type NewSession, type SignInFailure } from '@tutanak/domain';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { signIns } from '../db/schema/sessions.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import type { Identity, SignInVisit } from './auth-provider.ts';
import { hashSecret, randomSecret } from './secrets.ts';
import { openSession } from './sessions.ts';
import { accountOf, loadUser, saveUser } from './users.ts';

export const CALLBACK_PATH = '/auth/callback';

// Long enough to look up a password and wait for a two-factor code.
const VISIT_LIFETIME = 20 * MINUTE;
const CODE_LIFETIME = 2 * MINUTE;

export interface SignInRequest {
  codeChallenge: string;
  redirectUri: string;
}

export interface CodeExchange {
  code: string;
  codeVerifier: string;
}

/** Step 1: gives the address that the app opens in its browser sheet. */
export async function beginSignIn(
  services: Services,
  request: SignInRequest,
): Promise<{ url: string }> {
  const { db, now, settings, authProvider } = services;
  if (!settings.appRedirectUris.includes(request.redirectUri)) throw new Refusal('not_allowed');

  const signIn = {
    ...request,
    state: randomSecret(),
    providerSecret: randomSecret(),
    expiresAt: instantAfter(now(), VISIT_LIFETIME),
  };
  const url = await authProvider
    .authorizationUrl(visitOf(services, signIn))
    .catch((cause: unknown) => {
      throw new Refusal('sign_in_unavailable', { cause });
    });
  db.insert(signIns).values(signIn).run();
  return { url };
}

/** Step 2: gives the app's address with a one-time code or the failure, or null for a stale visit. */
export async function returnFromProvider(
  services: Services,
  query: URLSearchParams,
): Promise<string | null> {
  const { db, now, log, authProvider } = services;
  const thisVisit = eq(signIns.state, query.get('state') ?? '');
  const signIn = db
    .select()
    .from(signIns)
    .where(and(thisVisit, isNull(signIns.userId), gt(signIns.expiresAt, now().toISOString())))
    .get();
  if (!signIn) return null;

  const answer: Identity | SignInFailure = await authProvider
    .identify(query, visitOf(services, signIn))
    .catch((error: unknown) => {
      log.warn({ err: error }, 'the sign-in service failed');
      return 'unavailable';
    });
  if (typeof answer === 'string') return `${signIn.redirectUri}?error=${answer}`;

  const userId = await saveUser(services, answer);
  const code = randomSecret();
  db.update(signIns)
    .set({ userId, codeHash: hashSecret(code), expiresAt: instantAfter(now(), CODE_LIFETIME) })
    .where(thisVisit)
    .run();
  return `${signIn.redirectUri}?code=${code}`;
}

/** Step 3: only the app that began the sign-in knows the verifier, so a stolen code is useless. */
export function finishSignIn(services: Services, { code, codeVerifier }: CodeExchange): NewSession {
  const signIn = services.db
    .delete(signIns)
    .where(
      and(
        eq(signIns.codeHash, hashSecret(code)),
        eq(signIns.codeChallenge, hashSecret(codeVerifier)),
        gt(signIns.expiresAt, services.now().toISOString()),
      ),
    )
    .returning()
    .get();
  if (!signIn?.userId) throw new Refusal('sign_in_expired');

  const tokens = openSession(services, signIn.userId);
  return { ...tokens, account: accountOf(loadUser(services, signIn.userId)) };
}

function visitOf(
  { settings }: Services,
  { state, providerSecret }: { state: string; providerSecret: string },
): SignInVisit {
  return { state, secret: providerSecret, callbackUrl: settings.publicUrl + CALLBACK_PATH };
}
