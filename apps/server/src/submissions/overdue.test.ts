import { HOUR, MINUTE } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { confirmedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

async function stuckReport(world, insurerPeer) {
  const stage = await confirmedReport(world);
  insurerPeer.become('failing');
  await stage.driverA.submit(stage.report);
  return stage;
}

async function alertsAfter(world, milliseconds) {
  world.passTime(milliseconds);
  await world.runDueWork();
  return world.services.monitor.reports.map(([error]) => error.message);
}

test('a short outage raises no alert', async ({ world, insurerPeer }) => {
  await stuckReport(world, insurerPeer);

  expect(await alertsAfter(world, 55 * MINUTE)).toEqual([]);
});

test('a submission undelivered after an hour raises an alert every hour', async ({
  world,
  insurerPeer,
}) => {
  const { report } = await stuckReport(world, insurerPeer);

  expect(await alertsAfter(world, HOUR)).toEqual([expect.stringContaining(report.id)]);
  expect(await alertsAfter(world, HOUR)).toHaveLength(2);
});

test('an overdue submission is still delivered', async ({ world, insurerPeer }) => {
  const { driverA, report } = await stuckReport(world, insurerPeer);
  await alertsAfter(world, HOUR);

  insurerPeer.recover();
  await alertsAfter(world, MINUTE);

  expect((await driverA.read(report)).state).toBe('submitted');
});

test('a delivered submission never becomes overdue', async ({ world }) => {
  await submittedReport(world);

  expect(await alertsAfter(world, 2 * HOUR)).toEqual([]);
});
