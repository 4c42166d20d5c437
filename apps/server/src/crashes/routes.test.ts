import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';

const CRASH = {
  name: 'TypeError',
  message: 'Boom',
  stack: '',
  release: '1.0.0 ios',
  occurredAt: '2027-01-02T03:04:05.000Z',
};

test('an app’s crash reaches the monitor under its user’s id', async ({ world }) => {
  const ayse = await world.signIn('ayse');

  await ayse.call('POST', '/v1/crashes', CRASH);

  const [[error, context]] = world.services.monitor.reports;
  expect(error).toMatchObject({ name: 'TypeError', message: 'Boom' });
  expect(context).toMatchObject({ source: 'app', userId: ayse.session.account.id });
});

test('a phone that crashes in a loop is cut off from the monitor only', async ({ world }) => {
  const ayse = await world.signIn('ayse');

  await Promise.allSettled(
    Array.from({ length: 40 }, () => ayse.call('POST', '/v1/crashes', CRASH)),
  );

  expect(world.services.monitor.reports).toHaveLength(30);
  expect(await ayse.list()).toEqual([]);
});

test('an unexpected failure reaches the monitor and not the phone', async ({ world }) => {
  const ayse = await world.signIn('ayse');
  world.services.db.$client.exec('DROP TABLE parties');

  const response = await ayse.request('GET', '/v1/reports');

  expect(await response.json()).toEqual({ code: 'internal' });
  expect(world.services.monitor.reports).toEqual([
    [expect.any(Error), { source: 'server', userId: ayse.session.account.id }],
  ]);
});
