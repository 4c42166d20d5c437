import { expect } from 'vitest';
import { test } from '../support/server-test.ts';
import { exampleOf, registeredRoutes, ROUTES, send } from './requests.ts';

test('the catalogue has every route of the server', async () => {
  const registered = await registeredRoutes();

  expect(new Set(ROUTES)).toEqual(new Set(registered.keys()));
});

test('every example in the catalogue succeeds', async ({ world }) => {
  for (const route of ROUTES) {
    const answer = await send(world, await exampleOf(world, route));

    expect.soft(answer.statusCode, route).toBeLessThan(400);
  }
});
