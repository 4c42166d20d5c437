import { DAY } from '@tutanak/domain';
import { eraseAccount } from '@tutanak/test/account';
import { tracesOf } from '@tutanak/test/inspect';
import { addPhoto } from '@tutanak/test/media';
import { SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  rejectedReport,
  signedReport,
  submittedReport,
} from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

const YEAR = 366 * DAY;

describe('the retention period', () => {
  async function tracesAfter(world, years, texts) {
    world.passTime(years * YEAR);
    await world.runDueWork();
    return tracesOf(world, texts);
  }

  test('keeps a submitted report while it lasts', async ({ world }) => {
    const { report } = await submittedReport(world);

    world.passTime(9.9 * YEAR);
    await world.runDueWork();

    expect(await (await world.signIn('ayse')).read(report)).toMatchObject({ state: 'submitted' });
  });

  test('ends with the report and its verdict erased', async ({ world }) => {
    const { report } = await rejectedReport(world);

    const texts = [report.id, SECTION_A.statement, report.outcome.verdict.reason];
    expect(await tracesAfter(world, 10, texts)).toEqual([]);
  });

  test('ends with the report’s files erased', async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);
    const photo = await addPhoto(driverA, report);
    await driverA.submit(await driverA.confirm(await driverB.confirm(await driverB.read(report))));

    expect(await tracesAfter(world, 10, [report.id, photo.id])).toEqual([]);
  });

  test('also ends for a signed version that outlived an account', async ({ world }) => {
    const { driverA } = await signedReport(world);
    await eraseAccount(world, driverA);

    expect(await tracesAfter(world, 10, ['Ayşe Deneme'])).toEqual([]);
  });
});
