import { MINUTE, SECOND } from '@tutanak/domain';
import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

// fast-jwt is synchronous. A check through WebCrypto would queue behind photos in the thread pool.

const AUDIENCE = 'api';
const LIFETIME = 15 * MINUTE;

export function signAccessToken(
  { settings, now }: Services,
  session: { id: string; userId: string },
): string {
  const sign = createSigner({
    key: settings.tokenKey,
    algorithm: 'HS256',
    aud: AUDIENCE,
    expiresIn: LIFETIME,
    clockTimestamp: now().getTime(),
  });
  return sign({ sub: session.userId, sid: session.id });
}

/** Gives a function that reads the session's id from a live token, and refuses any other. */
export function accessTokenReader({ settings, now }: Services): (token: string) => string {
  const verify = createVerifier({
    key: settings.tokenKey,
    algorithms: ['HS256'],
    allowedAud: AUDIENCE,
    requiredClaims: ['aud', 'exp', 'sid'],
    // It would go by the machine's clock, not by the one that was handed in.
    ignoreExpiration: true,
    // A phone sends the same token hundreds of times.
    cache: 20_000,
  });

  function claimsOf(token: string): { sid: string; exp: number } {
    try {
      return verify(token);
    } catch {
      throw new Refusal('unauthenticated');
    }
  }

  return (token) => {
    const { sid, exp } = claimsOf(token);
    if (exp * SECOND <= now().getTime()) throw new Refusal('unauthenticated');
    return sid;
  };
}
