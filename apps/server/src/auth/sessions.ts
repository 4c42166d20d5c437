import { createHmac, randomUUID } from 'node:crypto';
import { DAY, instantAfter, MINUTE, type Tokens } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { SignJWT } from 'jose';
import { sessions } from '../db/schema/sessions.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { hashSecret, randomSecret } from './secrets.ts';

export const ACCESS_TOKEN_AUDIENCE = 'api';

const ACCESS_TOKEN_LIFETIME = 15 * MINUTE;
const SESSION_IDLE_LIFETIME = 180 * DAY;

type Session = typeof sessions.$inferSelect;

export async function openSession(services: Services, userId: string): Promise<Tokens> {
  const id = randomUUID();
  const refreshToken = `${id}.${randomSecret()}`;
  const session = { id, userId, ...renewal(services, refreshToken) };
  services.db.insert(sessions).values(session).run();
  return { refreshToken, accessToken: await signAccessToken(services, session) };
}

export async function refreshSession(services: Services, presented: string): Promise<Tokens> {
  const { db, now, settings } = services;
  const thisSession = eq(sessions.id, sessionIdOf(presented));
  const session = db.select().from(sessions).where(thisSession).get();
  if (!session || session.expiresAt <= now().toISOString()) throw new Refusal('unauthenticated');

  // A token always has the same successor, so a phone whose reply was lost can ask again, and a
  // request that arrives late cannot replace the token that the phone now holds.
  const secret = createHmac('sha256', settings.tokenKey).update(`refresh:${presented}`);
  const successor = `${session.id}.${secret.digest('base64url')}`;
  if (![presented, successor].map(hashSecret).includes(session.refreshTokenHash)) {
    endSession(services, presented);
    throw new Refusal('unauthenticated');
  }

  db.update(sessions).set(renewal(services, successor)).where(thisSession).run();
  return { refreshToken: successor, accessToken: await signAccessToken(services, session) };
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

function signAccessToken(
  { settings, now }: Services,
  session: Pick<Session, 'id' | 'userId'>,
): Promise<string> {
  return new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(session.userId)
    .setAudience(ACCESS_TOKEN_AUDIENCE)
    .setExpirationTime(new Date(instantAfter(now(), ACCESS_TOKEN_LIFETIME)))
    .sign(settings.tokenKey);
}
