import { expect } from 'vitest';
import { test } from './simulation-test.ts';

/** What a restore does to every report that was started after the backup. */
function forgetReports(world) {
  world.services.db.$client.exec('DELETE FROM reports');
}

async function reportsAfterSyncing(phone) {
  const { driver } = phone;
  await phone.catchUp();
  await phone.catchUp();
  return Array.fromAsync(await driver.list(), (summary) => driver.read(summary));
}

test('a driver’s work in a report that the server has lost becomes a new report', async ({
  world,
  phoneB,
}) => {
  forgetReports(world);

  expect(await reportsAfterSyncing(phoneB)).toMatchObject([
    { parties: [{ section: phoneB.did.party }], media: [{ status: 'uploaded' }] },
  ]);
});

test('a delivered report that the server has erased leaves the phone too', async ({
  world,
  simulation,
  phoneA,
}) => {
  await simulation.agreeAndSubmit();
  await world.runDueWork();
  await simulation.settle();
  forgetReports(world);

  expect(await reportsAfterSyncing(phoneA)).toEqual([]);
  expect(phoneA.device.files.kept.size).toBe(0);
});

test('a draft that was deleted on another phone stays deleted', async ({ phoneA }) => {
  phoneA.deleteFile(0);
  const report = await phoneA.driver.separate(phoneA.shown);
  await phoneA.driver.saveParty(report, { plate: '' });
  await phoneA.catchUp();

  await phoneA.driver.delete(report);

  expect(await reportsAfterSyncing(phoneA)).toEqual([]);
});
