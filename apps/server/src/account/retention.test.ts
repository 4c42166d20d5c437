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
import { reportExists } from '../report-store/load.ts';
import { allowErasure } from './retention.ts';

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

    expect(await tracesAfter(world, 9.97, ['Ayşe Deneme'])).toEqual([]);
  });
});

test('a report that was never submitted does not outlive the retention period', async ({
  world,
}) => {
  const { report } = await completedReport(world);
  world.passTime(10 * YEAR);

  await world.runDueWork();

  expect(await tracesOf(world, [report.id, SECTION_A.statement])).toEqual([]);
});

describe.for([
  ['the clock jumps years ahead', { years: 12, retentionYears: 10 }],
  ['RETENTION_YEARS is mistyped', { years: 3, retentionYears: 1 }],
])('when %s', ([, { years, retentionYears }]) => {
  async function overdueReport(world) {
    const { report } = await submittedReport(world);
    world.passTime(years * YEAR);
    world.services.settings.retentionYears = retentionYears;
    await world.runDueWork();
    return report;
  }

  test('the erasure stops and asks the operator', async ({ world }) => {
    const report = await overdueReport(world);

    expect(reportExists(world.services, report.id)).toBe(true);
    expect(world.alerts()).toContain('erasure_held');
  });

  test('the operator can let it go on', async ({ world }) => {
    const report = await overdueReport(world);

    allowErasure(world.services);
    await world.runDueWork();

    expect(reportExists(world.services, report.id)).toBe(false);
  });
});
