import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport, submittedReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

describe('withdrawing', () => {
  test('leaves the other driver’s statement readable', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);

    await driverB.withdraw(report);

    expect(await driverA.read(report)).toMatchObject({
      state: 'withdrawn',
      outcome: { by: 'B' },
      parties: report.parties,
    });
  });

  test('makes the report read-only', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);
    await driverA.withdraw(report);

    const edit = driverB.saveParty(report, { statement: 'Sonradan.' });

    await expect(edit).rejects.toMatchObject({ code: 'report_closed' });
  });

  test('stops the other driver’s Submit', async ({ world }) => {
    const { driverA, driverB, report } = await confirmedReport(world);
    await driverA.withdraw(report);

    await expect(driverB.submit(report)).rejects.toMatchObject({ code: 'report_closed' });
  });

  test('is refused after Submit', async ({ world }) => {
    const { driverA, report } = await submittedReport(world);

    await expect(driverA.withdraw(report)).rejects.toMatchObject({ code: 'report_closed' });
  });
});
