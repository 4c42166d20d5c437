import { eq, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { jwtVerify } from 'jose';
import { prepared } from '../db/database.ts';
import { sessions } from '../db/schema/sessions.ts';
import { users } from '../db/schema/users.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { ACCESS_TOKEN_AUDIENCE } from './sessions.ts';

export interface Caller {
  userId: string;
  sessionId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route behind `requireSignIn`. */
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** Opens a route to an account that is waiting to be erased. */
    duringDeletion?: boolean;
  }
}

const sessionUser = prepared((db) =>
  db
    .select({ id: users.id, deletionRequestedAt: users.deletionRequestedAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare(),
);

export async function requireSignIn(
  app: FastifyInstance,
  { db, settings, now }: Services,
): Promise<void> {
  // Imported once here, or jose would import it again for each request.
  const algorithm = { name: 'HMAC', hash: 'SHA-256' };
  const key = await crypto.subtle.importKey(
    'raw',
    new Uint8Array(settings.tokenKey),
    algorithm,
    false,
    ['verify'],
  );

  app.decorateRequest('caller');
  app.addHook('onRequest', async (request, reply) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const { payload } = await jwtVerify<{ sid: string }>(token, key, {
      algorithms: ['HS256'],
      audience: ACCESS_TOKEN_AUDIENCE,
      currentDate: now(),
    }).catch(() => {
      throw new Refusal('unauthenticated');
    });

    // The session is looked up too, so that a sign-out or a deletion request takes effect at once.
    const user = sessionUser(db).get({ sessionId: payload.sid });
    if (!user) throw new Refusal('unauthenticated');
    if (user.deletionRequestedAt && !request.routeOptions.config.duringDeletion) {
      throw new Refusal('deletion_pending');
    }
    request.caller = { userId: user.id, sessionId: payload.sid };
    reply.header('cache-control', 'private, no-store');
  });
}
