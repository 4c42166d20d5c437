import { createHmac, randomUUID } from 'node:crypto';
import { DAY, instantAfter, type Tokens } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema/sessions.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { signAccessToken } from './access-token.ts';
import { hashSecret, randomSecret } from './secrets.ts';

const SESSION_IDLE_LIFETIME = 180 * DAY;

type Session = typeof sessions.$inferSelect;

export function openSession(services: Services, userId: string): Tokens {
  const id = randomUUID();
  const refreshToken = `${id}.${randomSecret()}`;
  const session = { id, userId, ...renewal(services, refreshToken) };
  services.db.insert(sessions).values(session).run();
  return { refreshToken, accessToken: signAccessToken(services, session) };
}

export function refreshSession(services: Services, presented: string): Tokens {
  const { db, now, settings } = services;
  const thisSession = eq(sessions.id, sessionIdOf(presented));
  const session = db.select().from(sessions).where(thisSession).get();
  if (!session || session.expiresAt <= now().toISOString()) throw new Refusal('unauthenticated');

  // A token always has the same successor, so a phone whose reply was lost can ask again, and a
  // request that arrives late cannot replace the token that the phone now holds.
  const secret = createHmac('sha256', settings.tokenKey).update(`refresh:${presented}`);
  const successor = `${session.id}.${secret.digest('base64url')}`;
  const isCurrent = [presented, successor].map(hashSecret).includes(session.refreshTokenHash);
  // An older token may only be a request that was long on its way, so it ends nothing here. If a
  // phone is really waiting for this refusal, its token was stolen, and the phone ends the sign-in.
  if (!isCurrent) throw new Refusal('unauthenticated');

  db.update(sessions).set(renewal(services, successor)).where(thisSession).run();
  return { refreshToken: successor, accessToken: signAccessToken(services, session) };
}

export function endSession({ db }: Services, refreshToken: string): void {
  db.delete(sessions)
    .where(eq(sessions.id, sessionIdOf(refreshToken)))
    .run();
}

function sessionIdOf(refreshToken: string): string {
  const [sessionId = ''] = refreshToken.split('.');
  return sessionId;
}

function renewal(
  { now }: Services,
  refreshToken: string,
): Pick<Session, 'refreshTokenHash' | 'expiresAt'> {
  return {
    refreshTokenHash: hashSecret(refreshToken),
    expiresAt: instantAfter(now(), SESSION_IDLE_LIFETIME),
  };
}
