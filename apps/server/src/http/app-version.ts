import { APP_VERSION_HEADER, isAppOutdated } from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal.ts';

/** Add it ahead of the sign-in check, so that an old app is never told that it is signed out. */
export function requireCurrentApp(scope: FastifyInstance): void {
  scope.addHook('onRequest', ({ headers }, _reply, done) => {
    const isOutdated = isAppOutdated(headers[APP_VERSION_HEADER]?.toString());
    done(isOutdated ? new Refusal('app_outdated') : undefined);
  });
}
