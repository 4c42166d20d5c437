import { everythingStored } from '@tutanak/test/inspect';
import { expect } from 'vitest';
import { test } from '../support/server-test.ts';
import { exampleOf, ROUTES, send } from './requests.ts';

const REPORT_ROUTES = ROUTES.filter((route) => route.includes(' /v1/reports/:reportId'));

test.for(REPORT_ROUTES)('to a stranger there is no such report: %s', async (route, { world }) => {
  const example = await exampleOf(world, route);
  // Only the example that creates a report has none yet. For the others this changes nothing.
  await example.caller.startReport({ id: example.params.reportId });
  const stranger = await world.signIn('cem');
  const before = everythingStored(world);

  const answer = await send(world, { ...example, caller: stranger });

  expect([answer.statusCode, answer.json()]).toEqual([404, { code: 'not_found' }]);
  expect(everythingStored(world)).toEqual(before);
});

test('only these routes answer without a sign-in', async ({ world }) => {
  const open = [];
  for (const route of ROUTES) {
    const [method, path] = route.split(' ');
    const answer = await world.http(path, { method }).text();
    if (answer !== JSON.stringify({ code: 'unauthenticated' })) open.push(route);
  }

  expect(open).toEqual([
    'GET /health',
    'GET /ready',
    'GET /openapi.json',
    'GET /v1/service',
    'GET /.well-known/apple-app-site-association',
    'GET /.well-known/assetlinks.json',
    'GET /join/:reportId/:code',
    'GET /claim/:reportId',
    'GET /privacy',
    'GET /delete-account',
    'GET /verify/:fingerprint',
    'POST /v1/auth/sign-ins',
    'GET /auth/callback',
    'POST /v1/auth/sessions',
    'POST /v1/auth/refresh',
    'POST /v1/auth/sign-out',
    'GET /v1/deletions/:receipt',
    'POST /v1/insurer/verdicts',
    'PUT /v1/uploads/:reportId/:mediaId',
  ]);
});
