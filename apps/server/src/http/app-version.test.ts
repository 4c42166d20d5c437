import { isAppOutdated } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import appConfig from '../../../mobile/app.json' with { type: 'json' };

test.for([
  ['GET', '/v1/reports'],
  ['POST', '/v1/auth/refresh'],
  ['PUT', '/v1/uploads/report/photo'],
])(
  'the first release is told to update, and not signed out: %s %s',
  async ([method, path], { world }) => {
    const response = await fetch(world.url + path, { method });

    expect([response.status, await response.json()]).toEqual([426, { code: 'app_outdated' }]);
  },
);

test.for([
  ['GET', '/v1/service'],
  ['GET', '/auth/callback'],
  ['GET', '/verify/abc'],
  ['POST', '/v1/insurer/verdicts'],
])('no app version is asked of %s %s', async ([method, path], { world }) => {
  expect((await fetch(world.url + path, { method })).status).not.toBe(426);
});

test('the app that is built today is new enough', () => {
  expect(isAppOutdated(appConfig.expo.version)).toBe(false);
});
