import {
  BLANK_DRIVER,
  DAY,
  LANGUAGES,
  MAX_SAVED_VEHICLES,
  parseEmail,
  parseEmailCode,
  parseNationalId,
  PUSH_TOPICS,
  withChange,
  type DetailsChange,
  type ProfileChange,
  type ServiceInfo,
} from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { hashNationalId } from '../auth/national-id.ts';
import { accountOf, loadUser, updateUser } from '../auth/users.ts';
import { oneOf, parsedBy, uuid } from '../http/validation.ts';
import { storesOf } from '../links/app-identity.ts';
import { savePushToken } from '../push/tokens.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import { driverDetails, vehicleDetails } from '../reports/schemas.ts';
import type { Services } from '../services.ts';
import { hasDeletionReceipt, keepAccount, requestDeletion } from './deletion.ts';
import { removeEmail, sendEmailCode, verifyEmail, type CodeRequest } from './email.ts';
import { exportData } from './export.ts';
import { loadProfile } from './profile.ts';

// An export reads every report of its user, and other requests wait meanwhile.
const EXPORTS_PER_MINUTE = { max: 20 };

// Or a stolen sign-in could find its own identity number by guessing.
const IDENTITY_CHECKS: Quota = {
  name: 'identity_check',
  limits: [{ uses: 30, within: DAY }],
  refusal: 'rate_limited',
};

const receipt = Joi.object({ receipt: uuid });

const detailsChange = Joi.object({
  driver: driverDetails.fork(Object.keys(BLANK_DRIVER), (field) => field.optional()),
  removedPlates: Joi.array().max(100).items(Joi.string().max(40).optional()),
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

/** A deletion ends the sign-in that asked for it, so this needs none. */
export async function deletionReceiptRoutes(
  app: FastifyInstance,
  services: Services,
): Promise<void> {
  app.get<{ Params: { receipt: string } }>(
    '/v1/deletions/:receipt',
    { schema: { params: receipt } },
    ({ params }) => ({ received: hasDeletionReceipt(services, params.receipt) }),
  );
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

  app.patch<{ Body: DetailsChange }>(
    '/v1/me/details',
    { schema: { body: detailsChange } },
    ({ caller, body }) => {
      const savedDetails = withChange(loadUser(services, caller.userId).savedDetails, body);
      updateUser(services, caller.userId, { savedDetails });
      return savedDetails;
    },
  );

  app.post<{ Body: { nationalId: string } }>(
    '/v1/me/identity-check',
    { schema: { body: Joi.object({ nationalId: parsedBy(parseNationalId) }) } },
    ({ caller: { userId }, body }) => {
      requireQuota(services, userId, IDENTITY_CHECKS);
      spendQuota(services, userId, IDENTITY_CHECKS);
      const hash = hashNationalId(services.settings.identityKeys, body.nationalId);
      return { isMine: hash === loadUser(services, userId).nationalIdHash };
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

  app.post<{ Body: { receipt: string } }>(
    '/v1/me/deletion',
    { schema: { body: receipt }, config: { duringDeletion: true } },
    ({ caller, body }, reply) => {
      requestDeletion(services, caller.userId, body.receipt);
      return reply.status(204).send();
    },
  );

  app.delete('/v1/me/deletion', { config: { duringDeletion: true } }, ({ caller }) => {
    keepAccount(services, caller.userId);
    return accountOf(loadUser(services, caller.userId));
  });
}
