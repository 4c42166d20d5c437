import { DAY, HOUR } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { submittingReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { buildMetricsServer } from './metrics.ts';

async function metric(world, name) {
  const { body } = await buildMetricsServer(world.services).inject('/metrics');
  return Number(
    body
      .split('\n')
      .find((line) => line.startsWith(`tutanak_${name} `))
      .split(' ')[1],
  );
}

test('a server that cannot write is not ready', async ({ world }) => {
  world.services.db.$client.pragma('query_only = ON');

  expect((await world.http.get('/ready')).status).toBe(503);
});

test.for([
  ['submissions_waiting', 1, 1],
  ['oldest_undelivered_seconds', 3600, 3660],
  ['last_backup_age_seconds', 3600, 3660],
  ['disk_free_bytes', 1, Infinity],
])('an hour after a backup and a Submit, the metric %s', async ([name, least, most], { world }) => {
  await world.backUp();
  await submittingReport(world);
  world.passTime(HOUR);

  expect(await metric(world, name)).toSatisfy((value) => least <= value && value <= most);
});

async function failSignIns(world, count) {
  const { services } = world;
  services.authProvider = services.health.watch('sign_in', {
    authorizationUrl: () => Promise.reject(new Error('It is down.')),
  });
  const json = { codeChallenge: 'c'.repeat(43), redirectUri: 'tutanak://welcome' };
  for (let done = 0; done < count; done++) await world.http.post('/v1/auth/sign-ins', { json });
  await world.runDueWork();
}

test('an outside service’s failures are counted', async ({ world }) => {
  await failSignIns(world, 2);

  expect(await metric(world, 'outside_failures_total{service="sign_in"}')).toBe(2);
});

test.for([
  [2, []],
  [3, ['sign_in_failing']],
])('the alerts after %i failed sign-ins in a row', async ([count, alerts], { world }) => {
  await failSignIns(world, count);

  expect(world.alerts()).toEqual(alerts);
});

test.for([
  [1, []],
  [2, ['backup_overdue']],
])('the alerts %i days after the last backup', async ([days, alerts], { world }) => {
  await world.backUp();
  world.passTime(days * DAY);

  await world.runDueWork();

  expect(world.alerts()).toEqual(alerts);
});

test('a disk below its floor raises an alert', async ({ world }) => {
  world.services.settings.minFreeDiskBytes = Infinity;

  await world.runDueWork();

  expect(world.alerts()).toEqual(['disk_low']);
});
