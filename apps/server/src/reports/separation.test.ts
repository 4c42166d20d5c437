import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

describe('removing driver B', () => {
  test('leaves A alone and unconfirmed', async ({ world }) => {
    const { driverA, report } = await confirmedReport(world);

    const { parties } = await driverA.separate(report);

    expect(parties).toMatchObject([{ role: 'A', section: SECTION_A, confirmedAt: null }]);
  });

  test('ends B’s access to the report', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);

    await driverA.separate(report);

    await expect(driverB.read(report)).rejects.toMatchObject({ status: 410 });
  });

  test('gives B a report with their own section and nothing of A’s', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);

    await driverA.separate(report);

    const [own] = await driverB.list();
    expect(await driverB.read(own)).toMatchObject({
      origin: { kind: 'departure', reportId: report.id },
      parties: [{ role: 'A', section: SECTION_B }],
    });
  });

  test('ends the code that B knows', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);

    await driverA.separate(report);

    await expect(driverB.scan(report)).rejects.toMatchObject({ code: 'join_code_invalid' });
  });

  test('lets the right person join with the new code', async ({ world }) => {
    const { driverA, report } = await completedReport(world);
    const rightPerson = await world.signIn('cem');

    const joined = await rightPerson.scan(await driverA.separate(report));

    expect(joined).toMatchObject({ id: report.id, myRole: 'B' });
  });
});

test('B who leaves is answered with their own report', async ({ world }) => {
  const { driverB, report } = await completedReport(world);

  const own = await driverB.separate(report);

  expect(own.id).not.toBe(report.id);
  expect(own).toMatchObject({ myRole: 'A', parties: [{ section: SECTION_B }] });
});

test('when B leaves, A keeps B’s name and plate, and can go on', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);

  await driverB.separate(report);

  expect(await driverA.saveParty(report, { statement: 'Çekip gitti.' })).toMatchObject({
    formerDriver: { fullName: 'Burak Örnek', plate: '06ORN202' },
  });
});
