import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes } from './account/routes.ts';
import { requireSignIn } from './auth/caller.ts';
import { authRoutes } from './auth/routes.ts';
import { damageRoutes } from './damage/routes.ts';
import { handleErrors } from './http/error-handler.ts';
import { compileValidator } from './http/validation.ts';
import { mediaRoutes, uploadRoutes } from './media/routes.ts';
import { pdfRoutes, verificationRoutes } from './pdf/routes.ts';
import { policyRoutes } from './policies/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';
import { signingRoutes } from './signing/routes.ts';
import { callbackRoutes } from './submissions/routes.ts';

const MAX_BODY_BYTES = 64 * 1024;

const PUBLIC_ROUTES = [authRoutes, callbackRoutes, uploadRoutes, verificationRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  reportRoutes,
  signingRoutes,
  mediaRoutes,
  pdfRoutes,
  policyRoutes,
  damageRoutes,
];

export function buildServer(services: Services): FastifyInstance {
  const app = Fastify({ loggerInstance: services.log, bodyLimit: MAX_BODY_BYTES });
  app.setValidatorCompiler(compileValidator);
  handleErrors(app, services);
  app.register(helmet);

  app.get('/health', () => ({ status: 'ok' }));
  for (const routes of PUBLIC_ROUTES) app.register(routes, services);
  app.register(async (signedIn) => {
    await requireSignIn(signedIn, services);
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, services);
  });
  return app;
}
