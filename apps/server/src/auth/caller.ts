import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { prepared } from '../db/database.ts';
import { sessions } from '../db/schema/sessions.ts';
import { users } from '../db/schema/users.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { accessTokenReader } from './access-token.ts';

interface Caller {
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
    .select({ id: sessions.userId, awaitsErasure: isNotNull(users.id) })
    .from(sessions)
    .leftJoin(users, and(eq(users.id, sessions.userId), isNotNull(users.deletionRequestedAt)))
    .where(eq(sessions.id, sql.placeholder('sessionId')))
    .prepare(),
);

export function requireSignIn(app: FastifyInstance, services: Services): void {
  const sessionIdIn = accessTokenReader(services);

  app.decorateRequest('caller');
  app.addHook('onRequest', (request, reply, done) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
    const sessionId = sessionIdIn(token);

    // The session is looked up too, so that a sign-out or a deletion request takes effect at once.
    const user = sessionUser(services.db).get({ sessionId });
    if (!user) throw new Refusal('unauthenticated');
    if (user.awaitsErasure && !request.routeOptions.config.duringDeletion) {
      throw new Refusal('deletion_pending');
    }
    request.caller = { userId: user.id, sessionId };
    reply.header('cache-control', 'private, no-store');
    done();
  });
}
