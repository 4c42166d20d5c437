import {
  LANGUAGES,
  MAX_SAVED_VEHICLES,
  parseEmail,
  parseEmailCode,
  PUSH_TOPICS,
  type ProfileChange,
  type SavedDetails,
  type ServiceInfo,
} from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { accountOf, loadUser, updateUser } from '../auth/users.ts';
import { oneOf, parsedBy } from '../http/validation.ts';
import { storesOf } from '../links/app-identity.ts';
import { savePushToken } from '../push/tokens.ts';
import { driverDetails, vehicleDetails } from '../reports/schemas.ts';
import type { Services } from '../services.ts';
import { keepAccount, requestDeletion } from './deletion.ts';
import { removeEmail, sendEmailCode, verifyEmail, type CodeRequest } from './email.ts';
import { exportData } from './export.ts';
import { loadProfile } from './profile.ts';

// An export reads every report of its user, and other requests wait meanwhile.
const EXPORTS_PER_MINUTE = { max: 20 };

const savedDetails = Joi.object({
  driver: driverDetails,
  vehicles: Joi.array().max(MAX_SAVED_VEHICLES).items(vehicleDetails.optional()),
});
const profileChange = Joi.object({
  language: oneOf(LANGUAGES).optional(),
  pushTopics: Joi.array().unique().items(oneOf(PUSH_TOPICS).optional()).optional(),
}).min(1);
const pushToken = Joi.object({
  token: Joi.string().pattern(/^Expo(nent)?PushToken\[[^\s\]]{1,200}\]$/),
});
const codeRequest = Joi.object({ email: parsedBy(parseEmail), language: oneOf(LANGUAGES) });
const typedCode = Joi.object({ code: parsedBy(parseEmailCode) });

export async function serviceInfoRoutes(
  app: FastifyInstance,
  { settings }: Services,
): Promise<void> {
  app.get('/v1/service', (): ServiceInfo => ({
    support: settings.support,
    retentionYears: settings.retentionYears,
    stores: storesOf(settings.phoneApp),
  }));
}

export async function accountRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get('/v1/me', ({ caller }) => loadProfile(services, caller.userId));

  app.patch<{ Body: ProfileChange }>(
    '/v1/me',
    { schema: { body: profileChange } },
    ({ caller, body }) => {
      updateUser(services, caller.userId, body);
      return loadProfile(services, caller.userId);
    },
  );

  app.get('/v1/me/details', ({ caller }) => loadUser(services, caller.userId).savedDetails);

  app.put<{ Body: SavedDetails }>(
    '/v1/me/details',
    { schema: { body: savedDetails } },
    ({ caller, body }) => {
      updateUser(services, caller.userId, { savedDetails: body });
      return body;
    },
  );

  app.put<{ Body: { token: string } }>(
    '/v1/me/push-token',
    { schema: { body: pushToken } },
    ({ caller, body }, reply) => {
      savePushToken(services, caller.sessionId, body.token);
      return reply.status(204).send();
    },
  );

  app.post<{ Body: CodeRequest }>(
    '/v1/me/email-code',
    { schema: { body: codeRequest } },
    async ({ caller, body }, reply) => {
      await sendEmailCode(services, caller.userId, body);
      return reply.status(204).send();
    },
  );

  app.put<{ Body: { code: string } }>(
    '/v1/me/email',
    { schema: { body: typedCode } },
    ({ caller, body }) => {
      verifyEmail(services, caller.userId, body.code);
      return loadProfile(services, caller.userId);
    },
  );

  app.delete('/v1/me/email', ({ caller }) => {
    removeEmail(services, caller.userId);
    return loadProfile(services, caller.userId);
  });

  app.get('/v1/me/export', { config: { rateLimit: EXPORTS_PER_MINUTE } }, ({ caller }) =>
    exportData(services, caller.userId),
  );

  app.post('/v1/me/deletion', ({ caller }, reply) => {
    requestDeletion(services, caller.userId);
    return reply.status(204).send();
  });

  app.delete('/v1/me/deletion', { config: { duringDeletion: true } }, ({ caller }) => {
    keepAccount(services, caller.userId);
    return accountOf(loadUser(services, caller.userId));
  });
}
