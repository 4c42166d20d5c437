import { DAY } from '@tutanak/domain';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  confirmedReport,
  draftReport,
  rejectedReport,
  submittedReport,
} from '@tutanak/test/stages';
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

    await expect(driverB.read(report)).rejects.toMatchObject({ status: 404 });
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

describe('renewing the code', () => {
  test('lets B join after the first has expired', async ({ world }) => {
    const { driverA, driverB, report } = await draftReport(world);
    world.passTime(2 * DAY);

    const joined = await driverB.scan(await driverA.renewInvite(report));

    expect(joined.myRole).toBe('B');
  });

  test('keeps a code that is still live', async ({ world }) => {
    const { driverA, report } = await draftReport(world);

    expect((await driverA.renewInvite(report)).invite).toEqual(report.invite);
  });
});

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
});
