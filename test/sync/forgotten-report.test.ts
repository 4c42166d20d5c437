import { expect } from 'vitest';
import { test } from './roadside-test.ts';

/** What a restore does to every report that was started after the backup. */
function forgetReports(world) {
  world.services.db.$client.exec('DELETE FROM reports');
}

async function reportsAfterSyncing({ phone, direct }) {
  await phone.catchUp();
  await phone.catchUp();
  return Array.fromAsync(await direct.list(), (summary) => direct.read(summary));
}

test('a driver’s work in a report that the server has lost becomes a new report', async ({
  world,
  driverB,
}) => {
  forgetReports(world);

  expect(await reportsAfterSyncing(driverB)).toMatchObject([
    { parties: [{ section: driverB.did.party }], media: [{ status: 'uploaded' }] },
  ]);
});

test('a delivered report that the server has erased leaves the phone too', async ({
  world,
  roadside,
  driverA,
}) => {
  await roadside.agreeAndSubmit();
  await world.runDueWork();
  await roadside.settle();
  forgetReports(world);

  expect(await reportsAfterSyncing(driverA)).toEqual([]);
  expect(driverA.phone.device.files.kept.size).toBe(0);
});

test('a draft that was deleted on another phone stays deleted', async ({ driverA }) => {
  driverA.deleteFile(0);
  const report = await driverA.direct.separate(driverA.shown);
  await driverA.direct.saveParty(report, { plate: '' });
  await driverA.phone.catchUp();

  await driverA.direct.delete(report);

  expect(await reportsAfterSyncing(driverA)).toEqual([]);
});
