import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport } from '@tutanak/test/stages';
import { expect, vi } from 'vitest';

test('two confirmations do not submit by themselves', async ({ world }) => {
  const { report } = await confirmedReport(world);

  expect(report.state).toBe('awaiting_confirm');
});

test('a stale confirmation is refused', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await driverA.saveParty(report, { statement: 'Changed while B was reading.' });

  await expect(driverB.confirm(report)).rejects.toThrow('stale_revision');
});

test.for([
  { licenceNo: '' },
  { circumstances: [] },
  { impactPoint: null },
  { car: { layout: 'roundabout', x: 10, y: 10, heading: 0 } },
])('a report with %j cannot be confirmed', async (gap, { world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  const incomplete = await driverB.saveParty(report, gap);

  await expect(driverA.confirm(incomplete)).rejects.toThrow('report_incomplete');
});

test('a report with neither address nor coordinates cannot be confirmed', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  const placeless = await driverA.saveScene(report, { addressText: '', coordinates: null });

  await expect(driverA.confirm(placeless)).rejects.toThrow('report_incomplete');
});

test('one confirmation is not enough to submit', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await driverA.confirm(report);

  await expect(driverA.submit(report)).rejects.toThrow('report_incomplete');
});

test('two Submits make one submission', async ({ world }) => {
  const { driverA, driverB, report } = await confirmedReport(world);
  const deliveries = vi.spyOn(world.services.insurer, 'submitReport');

  await Promise.all([driverA.submit(report), driverB.submit(report)]);
  await world.runDueWork();
  await driverB.submit(report);
  await world.runDueWork();

  expect(deliveries).toHaveBeenCalledOnce();
});
