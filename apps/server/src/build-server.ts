import helmet from '@fastify/helmet';
import { MINUTE } from '@tutanak/domain';
import Fastify, { type FastifyInstance } from 'fastify';
import { accountRoutes, deletionReceiptRoutes, serviceInfoRoutes } from './account/routes.ts';
import { requireSignIn } from './auth/caller.ts';
import { authRoutes, signInReturnRoutes } from './auth/routes.ts';
import { crashRoutes } from './crashes/routes.ts';
import { damageRoutes } from './damage/routes.ts';
import { requireCurrentApp } from './http/app-version.ts';
import { handleErrors, refusePath } from './http/error-handler.ts';
import { collectOpenApi, describeAsSignedIn, openApiRoutes } from './http/openapi.ts';
import { limitEachAddress, limitEachUser } from './http/rate-limits.ts';
import { compileValidator } from './http/validation.ts';
import { linkRoutes } from './links/routes.ts';
import { mediaRoutes, uploadRoutes } from './media/routes.ts';
import { RequestLog } from './monitoring/log.ts';
import { healthRoutes } from './operations/readiness.ts';
import { pdfRoutes, verificationRoutes } from './pdf/routes.ts';
import { policyRoutes } from './policies/routes.ts';
import { reportRoutes } from './reports/routes.ts';
import type { Services } from './services.ts';
import { signingRoutes } from './signing/routes.ts';
import { callbackRoutes } from './submissions/routes.ts';
import { vehicleRoutes } from './vehicles/routes.ts';

const MAX_BODY_BYTES = 64 * 1024;
// Long enough for a chunk of video to arrive over one bar of signal.
const LONGEST_REQUEST = 5 * MINUTE;

/** For browsers, the insurer, and an app of any age. */
const PUBLIC_ROUTES = [
  signInReturnRoutes,
  serviceInfoRoutes,
  callbackRoutes,
  verificationRoutes,
  linkRoutes,
  openApiRoutes,
];

/** For the app, with no access token. */
const APP_ROUTES = [authRoutes, uploadRoutes, deletionReceiptRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  reportRoutes,
  signingRoutes,
  mediaRoutes,
  pdfRoutes,
  policyRoutes,
  damageRoutes,
  vehicleRoutes,
  crashRoutes,
];

export function buildServer(services: Services): FastifyInstance {
  const { requestsPerMinute, trustedProxies } = services.settings;
  const app = Fastify({
    loggerInstance: services.log,
    logController: new RequestLog(services.health),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: LONGEST_REQUEST,
    trustProxy: trustedProxies,
    frameworkErrors: refusePath,
  });
  app.setValidatorCompiler(compileValidator);
  handleErrors(app, services);
  collectOpenApi(app);

  app.register(healthRoutes, services);

  // Each group is counted apart, so that a flood of one kind leaves the others open.
  for (const routes of [...PUBLIC_ROUTES, ...APP_ROUTES]) {
    app.register(async (open) => {
      if (APP_ROUTES.includes(routes)) requireCurrentApp(open);
      open.register(helmet);
      limitEachAddress(open, requestsPerMinute.address);
      open.register(routes, services);
    });
  }

  // A browser cannot open these, having no token, so they go without helmet's headers.
  app.register(async (signedIn) => {
    requireCurrentApp(signedIn);
    requireSignIn(signedIn, services);
    limitEachUser(signedIn, requestsPerMinute.user);
    describeAsSignedIn(signedIn);
    for (const routes of SIGNED_IN_ROUTES) signedIn.register(routes, services);
  });
  return app;
}
