import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

async function operation(world, method, path) {
  const { paths } = await world.http.get('/openapi.json').json();
  return paths[path][method];
}

async function bodyOf(world, method, path) {
  return (await operation(world, method, path)).requestBody.content['application/json'].schema;
}

test('a request is described by the schema that checks it', async ({ world }) => {
  const { scene } = (await bodyOf(world, 'put', '/v1/reports/{reportId}')).properties;

  expect(scene.properties.coordinates).toMatchObject({
    properties: { lat: { minimum: -90, maximum: 90 } },
    required: ['lat', 'lng'],
  });
});

test('an optional key is not listed as required', async ({ world }) => {
  const { required } = await bodyOf(world, 'post', '/v1/insurer/verdicts');

  expect(required).toEqual(['insurerRef', 'status']);
});

test('only signed-in routes ask for a token', async ({ world }) => {
  expect(await operation(world, 'get', '/v1/reports')).toHaveProperty('security');
  expect(await operation(world, 'post', '/v1/auth/refresh')).not.toHaveProperty('security');
});
