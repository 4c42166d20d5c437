import swagger from '@fastify/swagger';
import { ERROR_STATUS } from '@tutanak/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';
import { oneOf } from './validation.ts';

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  required?: string[];
}

const errorBody = Joi.object({
  code: oneOf(Object.keys(ERROR_STATUS)),
  field: Joi.string().optional(),
  reason: Joi.string().optional(),
}).description('A failure');

const RESPONSES = {
  '2xx': { type: 'null', description: 'Success. The types of the answers are in packages/domain.' },
  default: toJsonSchema(errorBody),
};

/** Call it before any route is registered. */
export function collectOpenApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Tutanak API', version: '1' },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, schema }) => ({ url, schema: describeRoute(schema) }),
  });
}

export function describeAsSignedIn(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}

export async function openApiRoutes(app: FastifyInstance): Promise<void> {
  app.get('/openapi.json', () => app.swagger());
}

function describeRoute(schema: FastifySchema = {}): FastifySchema {
  const parts = Object.entries(schema).map(([name, part]) => [
    name,
    Joi.isSchema(part) ? toJsonSchema(part) : part,
  ]);
  return { ...Object.fromEntries(parts), response: RESPONSES };
}

function toJsonSchema(schema: Joi.Schema): JsonSchema {
  const json = schema['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
  markRequired(json, schema.describe());
  return json;
}

/** Joi's converter does not know that here every key is required unless it says otherwise. */
function markRequired(json: JsonSchema, { keys, items }: Joi.Description): void {
  if (json.items && items) markRequired(json.items, items[0]);
  if (!json.properties || !keys) return;
  json.required = Object.keys(keys).filter((key) => keys[key].flags?.presence !== 'optional');
  for (const [key, property] of Object.entries(json.properties)) markRequired(property, keys[key]);
}
