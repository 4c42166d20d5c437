import { SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport, submittedReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

describe('withdrawing', () => {
  test('is not for driver B', async ({ world }) => {
    const { driverB, report } = await completedReport(world);

    await expect(driverB.withdraw(report)).rejects.toMatchObject({ code: 'not_allowed' });
  });

  test('leaves B their own work, and A’s name, plate and policy', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);

    await driverA.withdraw(report);

    const [own] = await driverB.list();
    expect(await driverB.read(own)).toMatchObject({
      outcome: { kind: 'open' },
      parties: [{ section: SECTION_B }],
      formerDriver: { fullName: 'Ayşe Deneme', plate: '34DNM101', policyNo: '700100101' },
    });
  });

  test('makes the report read-only', async ({ world }) => {
    const { driverA, report } = await completedReport(world);

    await driverA.withdraw(report);

    await expect(driverA.saveParty(report, { statement: 'Sonradan.' })).rejects.toMatchObject({
      code: 'report_closed',
    });
  });

  test('stops the other driver’s Submit', async ({ world }) => {
    const { driverA, driverB, report } = await confirmedReport(world);

    await driverA.withdraw(report);

    await expect(driverB.submit(report)).rejects.toMatchObject({ code: 'report_gone' });
  });

  test('is refused after Submit', async ({ world }) => {
    const { driverA, report } = await submittedReport(world);

    await expect(driverA.withdraw(report)).rejects.toMatchObject({ code: 'report_closed' });
  });
});
