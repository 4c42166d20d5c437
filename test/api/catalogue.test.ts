import { test } from '@tutanak/test/server-test';
import { Ajv } from 'ajv';
import { expect } from 'vitest';
import { exampleOf, registeredRoutes, ROUTES, send } from './requests.ts';

test('the catalogue has every route of the server', async () => {
  const registered = await registeredRoutes();

  expect(new Set(ROUTES)).toEqual(new Set(registered.keys()));
});

// If this fails after a type has changed, run `npm run answers`.
test('every example succeeds, with the answer that OpenAPI describes', async ({ world }) => {
  const { paths, components } = await world.http.get('/openapi.json').json();
  const ajv = new Ajv({ strict: false });

  for (const route of ROUTES) {
    const answer = await send(world, await exampleOf(world, route));

    const [method, path] = route.split(' ');
    const described =
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].responses[answer.statusCode];
    expect.soft(described, `${route}: ${answer.statusCode}`).toBeDefined();
    if (!described || answer.body === '') continue;
    const content = described.content[answer.headers['content-type'].split(';')[0]];
    expect.soft(content, route).toBeDefined();
    if (content?.schema)
      expect
        .soft(
          ajv.validate({ ...content.schema, components }, answer.json()),
          `${route}: ${ajv.errorsText()}`,
        )
        .toBe(true);
  }
});
