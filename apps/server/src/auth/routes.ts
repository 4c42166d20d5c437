import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { sendPage, type Page } from '../http/page.ts';
import type { Services } from '../services.ts';
import { endSession, refreshSession } from './sessions.ts';
import {
  beginSignIn,
  CALLBACK_PATH,
  finishSignIn,
  returnFromProvider,
  type CodeExchange,
  type SignInRequest,
} from './sign-in.ts';

const secret = Joi.string().min(43).max(128);
const signInRequest = Joi.object({ codeChallenge: secret, redirectUri: Joi.string().max(200) });
const codeExchange = Joi.object({ code: secret, codeVerifier: secret });
const refreshRequest = Joi.object({ refreshToken: secret });

const EXPIRED_PAGE: Page = {
  title: { tr: 'Girişin süresi doldu', en: 'This sign-in has expired' },
  paragraphs: [
    {
      tr: 'Bu sayfayı kapatıp uygulamadan yeniden giriş yapın.',
      en: 'Close this page and sign in again from the app.',
    },
  ],
};

/** Where the sign-in service sends the browser back to. */
export async function signInReturnRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get(CALLBACK_PATH, async (request, reply) => {
    const { searchParams } = new URL(request.url, services.settings.publicUrl);
    const appUrl = await returnFromProvider(services, searchParams);
    return appUrl ? reply.redirect(appUrl) : sendPage(reply.status(400), EXPIRED_PAGE);
  });
}

export async function authRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.post<{ Body: SignInRequest }>(
    '/v1/auth/sign-ins',
    { schema: { body: signInRequest } },
    ({ body }) => beginSignIn(services, body),
  );

  app.post<{ Body: CodeExchange }>(
    '/v1/auth/sessions',
    { schema: { body: codeExchange } },
    ({ body }) => finishSignIn(services, body),
  );

  app.post<{ Body: { refreshToken: string } }>(
    '/v1/auth/refresh',
    { schema: { body: refreshRequest } },
    ({ body }) => refreshSession(services, body.refreshToken),
  );

  app.post<{ Body: { refreshToken: string } }>(
    '/v1/auth/sign-out',
    { schema: { body: refreshRequest } },
    ({ body }, reply) => {
      endSession(services, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
