import { addDays, DAY, hourInIstanbul } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { driverWithPolicies } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('a refresh keeps the reminder choices', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.comprehensive);

  const { policies } = await ayse.refresh();

  expect(policies.map(({ remindRenewal }) => remindRenewal)).toEqual([false, true]);
});

test('a reminder can be turned off again', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.traffic);

  await ayse.remind(ayse.traffic, false);

  expect(await ayse.list()).toEqual(ayse.cached);
});

test('a reminder follows a changed end date', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.traffic);
  const endDate = addDays(ayse.traffic.endDate, 90);
  ayse.insurerAnswers([{ ...ayse.traffic, endDate }]);

  const { policies } = await ayse.refresh();

  expect(policies[0].remindAt).toBe(hourInIstanbul(addDays(endDate, -30), 10));
});

test('a reminder that has gone off is not moved to the next morning', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  const { remindAt } = await ayse.remind(ayse.traffic);

  world.passTime(3 * DAY);

  expect((await ayse.refresh()).policies[0].remindAt).toBe(remindAt);
});

test('turning on a reminder that is on changes nothing', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  const first = await ayse.remind(ayse.traffic);

  world.passTime(3 * DAY);

  expect(await ayse.remind(ayse.traffic)).toEqual(first);
});

test('a policy that one answer left out comes back with its reminder', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  const reminding = await ayse.remind(ayse.traffic);
  ayse.insurerAnswers([ayse.comprehensive]);
  await ayse.refresh();

  ayse.insurerAnswers([ayse.traffic]);

  expect((await ayse.refresh()).policies).toEqual([reminding]);
});

test('another user’s policy takes no reminder', async ({ world }) => {
  const { traffic } = await driverWithPolicies(world);
  const burak = await world.signIn('burak');

  await expect(
    burak.call('PUT', '/v1/policies/reminder', { policyId: traffic.id, remindRenewal: true }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
