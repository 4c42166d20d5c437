import { HOUR } from '@tutanak/domain';
import { INSURER_FAULTS } from '@tutanak/test/insurer-peer';
import { test } from '@tutanak/test/server-test';
import { driverWithPolicies } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('for 12 hours the cache answers in place of the insurer', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerFails();

  world.passTime(11.9 * HOUR);

  expect(await ayse.list()).toEqual(ayse.cached);
});

test('after 12 hours the insurer is asked again', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([{ ...ayse.traffic, premiumKurus: 1_300_000 }]);

  world.passTime(12 * HOUR);

  expect((await ayse.list()).policies).toMatchObject([{ premiumKurus: 1_300_000 }]);
});

test('a refresh keeps the vehicle current', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  const vehicle = { ...ayse.traffic.vehicle, plate: '16YNI16' };
  ayse.insurerAnswers([{ ...ayse.traffic, vehicle }]);

  await ayse.refresh();

  expect((await ayse.list()).policies).toMatchObject([{ vehicle }]);
});

test('a refresh drops what the insurer dropped', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([ayse.comprehensive]);

  expect((await ayse.refresh()).policies).toMatchObject([ayse.comprehensive]);
});

test.for(INSURER_FAULTS)(
  'when the reply is %s, the cached list is the answer',
  async (fault, { world, insurerPeer }) => {
    const ayse = await world.signIn('ayse');
    const cached = await ayse.call('GET', '/v1/policies');
    insurerPeer.become(fault);

    world.passTime(13 * HOUR);

    expect(await ayse.call('GET', '/v1/policies')).toEqual({ ...cached, refreshFailed: true });
  },
);

test('a failed refresh stays marked', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerFails();

  await ayse.refresh();

  expect(await ayse.list()).toEqual({ ...ayse.cached, refreshFailed: true });
});

test('a refresh that succeeds takes the mark away', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerFails();
  await ayse.refresh();
  ayse.insurerAnswers([ayse.traffic]);

  await ayse.refresh();

  expect((await ayse.list()).refreshFailed).toBe(false);
});

test('a list is incomplete only until a whole answer comes', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([ayse.traffic, null]);
  await ayse.refresh();
  expect((await ayse.list()).incomplete).toBe(true);

  ayse.insurerAnswers([ayse.traffic, ayse.comprehensive]);

  expect(await ayse.refresh()).not.toHaveProperty('incomplete');
});

test('with nothing cached, an empty reply does not read as no policies', async ({
  world,
  insurerPeer,
}) => {
  const ayse = await world.signIn('ayse');
  insurerPeer.become('empty');

  await expect(ayse.call('GET', '/v1/policies')).rejects.toMatchObject({
    code: 'insurer_unavailable',
  });
});

test('a list that is suddenly empty does not erase the cache', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([]);

  expect(await ayse.refresh()).toEqual({ ...ayse.cached, refreshFailed: true });
});

test('a list that is still empty 12 hours later is believed', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([]);
  await ayse.refresh();

  world.passTime(12 * HOUR);

  expect(await ayse.list()).toMatchObject({ policies: [], refreshFailed: false });
});

test('a good answer between two empty ones starts the 12 hours again', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([]);
  await ayse.refresh();
  ayse.insurerAnswers([ayse.traffic]);
  await ayse.refresh();

  world.passTime(12 * HOUR);
  ayse.insurerAnswers([]);

  expect((await ayse.list()).policies).toMatchObject([ayse.traffic]);
});

test('a user with no policies gets an empty list, and nobody else’s', async ({ world }) => {
  await (await world.signIn('ayse')).call('GET', '/v1/policies');
  const cem = await world.signIn('cem');

  expect(await cem.call('GET', '/v1/policies')).toMatchObject({
    policies: [],
    refreshFailed: false,
  });
});

test('the 61st forced refresh in an hour is refused', async ({ world }) => {
  const ayse = await driverWithPolicies(world);
  await Promise.all(Array.from({ length: 60 }, ayse.refresh));

  await expect(ayse.refresh()).rejects.toMatchObject({ code: 'rate_limited' });
});
