import swagger from '@fastify/swagger';
import { ERROR_STATUS } from '@tutanak/domain';
import type { FastifyInstance, FastifySchema } from 'fastify';
import Joi from 'joi';
import { oneOf } from './validation.ts';

import answers from './answers.json' with { type: 'json' };

interface JsonSchema {
  properties?: Record<string, JsonSchema>;
  items?: JsonSchema;
  required?: string[];
}

const errorBody = Joi.object({
  code: oneOf(Object.keys(ERROR_STATUS)),
  field: Joi.string().optional(),
  reason: Joi.string().optional(),
});

// The generator keeps shared types where JSON Schema does, and OpenAPI keeps them elsewhere.
const ANSWERS: { properties: Record<string, object>; definitions: Record<string, object> } =
  JSON.parse(JSON.stringify(answers).replaceAll('#/definitions/', '#/components/schemas/'));

const FAILURE = {
  description: 'A failure',
  content: { 'application/json': { schema: toJsonSchema(errorBody) } },
};

/** Call it before any route is registered. */
export function collectOpenApi(app: FastifyInstance): void {
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Tutanak API',
        version: '2',
        description:
          'The app’s routes need its version in an App-Version header, and answer 426 to one that is too old.',
      },
      components: {
        schemas: ANSWERS.definitions,
        securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } },
      },
    },
    transform: ({ url, schema }) => ({ url, schema: describeRoute(schema) }),
    transformObject(document) {
      const { openapiObject } = document as {
        openapiObject: { paths: Record<string, Record<string, object>> };
      };
      for (const [path, operations] of Object.entries(openapiObject.paths)) {
        for (const [method, operation] of Object.entries(operations)) {
          const route = `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`;
          Object.assign(operation, { responses: { ...successOf(route), default: FAILURE } });
        }
      }
      return openapiObject;
    },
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
  return Object.fromEntries(parts);
}

function successOf(route: string): object {
  const ok = (content: object): object => ({ 200: { description: 'Success', content } });
  const schema = ANSWERS.properties[route];
  if (schema) return ok({ 'application/json': { schema } });
  if (!route.startsWith('GET')) return { 204: { description: 'Done' } };
  if (route.includes('/pdf')) return ok({ 'application/pdf': {} });
  if (route.includes('/media/')) return ok({ 'image/jpeg': {}, 'video/mp4': {} });
  if (route.includes('/auth/')) return { 302: { description: 'Back to the app' } };
  return ok(/json|well-known/.test(route) ? { 'application/json': {} } : { 'text/html': {} });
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
