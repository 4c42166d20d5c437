import { eraseAccount } from '@tutanak/test/account';
import { SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { rejectedReport, submittedReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

describe('correcting', () => {
  test('makes a linked copy that both must confirm afresh', async ({ world }) => {
    const { driverA, report } = await rejectedReport(world);

    expect(await driverA.correct(report)).toMatchObject({
      state: 'awaiting_confirm',
      origin: { kind: 'correction', reportId: report.id },
      scene: report.scene,
      parties: report.parties.map((party) => ({ ...party, confirmedAt: null })),
    });
  });

  test('leads both drivers to one copy', async ({ world }) => {
    const { driverA, driverB, report } = await rejectedReport(world);

    const [one, other] = await Promise.all([driverA.correct(report), driverB.correct(report)]);

    expect(one.id).toBe(other.id);
  });

  test('can begin again once a copy was withdrawn', async ({ world }) => {
    const { driverA, report } = await rejectedReport(world);
    await driverA.withdraw(await driverA.correct(report));

    expect(await driverA.correct(report)).toMatchObject({ state: 'awaiting_confirm' });
  });

  test('is for rejected reports only', async ({ world }) => {
    const { driverA, report } = await submittedReport(world);

    await expect(driverA.correct(report)).rejects.toMatchObject({ code: 'not_allowed' });
  });

  test('copies nothing of a driver whose account was erased', async ({ world }) => {
    const { driverA, driverB, report } = await rejectedReport(world);
    await eraseAccount(world, driverA);

    const { parties } = await driverB.correct(report);

    expect(parties).toMatchObject([{ section: SECTION_B }]);
  });

  test('counts towards the day’s fifty new reports', async ({ world }) => {
    const { driverA, report } = await rejectedReport(world);
    for (let count = 1; count < 50; count++) await driverA.withdraw(await driverA.correct(report));

    await expect(driverA.correct(report)).rejects.toMatchObject({ code: 'report_quota_exceeded' });
  });
});

test('a driver who has left the correction cannot start a second one', async ({ world }) => {
  const { driverB, report } = await rejectedReport(world);
  await driverB.separate(await driverB.correct(report));

  await expect(driverB.correct(report)).rejects.toThrow('not_allowed');
});
