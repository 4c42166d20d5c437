import {
  LANGUAGES,
  MAX_QUERY_NOTE_LENGTH,
  MEGABYTE,
  parseChassis,
  parsePlate,
  type DamageSubject,
  type Language,
} from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { line, oneOf, parsedBy, uuid } from '../http/validation.ts';
import type { Services } from '../services.ts';
import { decodeChassis } from './chassis/decode-chassis.ts';
import { damagePdf } from '../pdf/pdfs.ts';
import {
  deleteQuery,
  readQuery,
  savedQueries,
  savedQueryNotes,
  saveErasedQuery,
  saveQuery,
  writeNote,
} from './queries.ts';
import { runQuery } from './run-query.ts';
import { openSealedCopy, withSealedCopy } from './sealed-copy.ts';

interface QueryParams {
  queryId: string;
}

const queryParams = Joi.object<QueryParams>({ queryId: uuid });

const pdfOptions = Joi.object({ language: oneOf(LANGUAGES).optional().default('tr') });

const subject = Joi.object<DamageSubject>({
  inputType: oneOf(['plate', 'chassis']),
  inputValue: Joi.string().when('inputType', {
    is: 'plate',
    then: parsedBy(parsePlate),
    otherwise: parsedBy(parseChassis),
  }),
});

export async function damageRoutes(app: FastifyInstance, services: Services): Promise<void> {
  // A POST, so that the number stays out of request logs.
  app.post<{ Body: { chassis: string } }>(
    '/v1/chassis-decodings',
    { schema: { body: Joi.object({ chassis: parsedBy(parseChassis) }) } },
    ({ body }) => decodeChassis(body.chassis, services.now()),
  );

  app.post<{ Body: DamageSubject }>(
    '/v1/damage-queries',
    { schema: { body: subject } },
    async ({ caller: { userId }, body }) =>
      withSealedCopy(services, userId, await runQuery(services, userId, body)),
  );

  app.get('/v1/damage-queries', ({ caller }) => savedQueries(services, caller.userId));

  app.get('/v1/damage-query-notes', ({ caller }) => savedQueryNotes(services, caller.userId));

  app.get<{ Params: QueryParams }>(
    '/v1/damage-queries/:queryId',
    { schema: { params: queryParams } },
    ({ caller: { userId }, params }) =>
      withSealedCopy(services, userId, readQuery(services, userId, params.queryId)),
  );

  app.get<{ Params: QueryParams; Querystring: { language: Language } }>(
    '/v1/damage-queries/:queryId/pdf',
    { schema: { params: queryParams, querystring: pdfOptions } },
    async ({ caller, params, query: { language } }, reply) => {
      const pdf = await damagePdf(readQuery(services, caller.userId, params.queryId), language);
      return reply.type('application/pdf').send(pdf);
    },
  );

  app.put<{ Params: QueryParams }>(
    '/v1/damage-queries/:queryId/saved',
    { schema: { params: queryParams } },
    ({ caller, params }) => saveQuery(services, caller.userId, params.queryId),
  );

  app.post<{ Body: { sealedCopy: string } }>(
    '/v1/damage-query-copies',
    { bodyLimit: MEGABYTE, schema: { body: Joi.object({ sealedCopy: Joi.string() }) } },
    ({ caller: { userId }, body }) =>
      saveErasedQuery(services, userId, openSealedCopy(services, userId, body.sealedCopy)),
  );

  app.put<{ Params: QueryParams; Body: { note: string } }>(
    '/v1/damage-queries/:queryId/note',
    { schema: { params: queryParams, body: Joi.object({ note: line(MAX_QUERY_NOTE_LENGTH) }) } },
    ({ caller, params, body }) => writeNote(services, caller.userId, params.queryId, body.note),
  );

  app.delete<{ Params: QueryParams }>(
    '/v1/damage-queries/:queryId',
    { schema: { params: queryParams } },
    ({ caller, params }, reply) => {
      deleteQuery(services, caller.userId, params.queryId);
      return reply.status(204).send();
    },
  );
}
