import { HOUR } from '@tutanak/domain';
import { sampleReport } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { rejectedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('an identity number in a verdict’s reason reaches no driver', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  await world.sendVerdict(report, {
    status: 'rejected',
    reason: '22222222220 için 450200201 bulunamadı.',
  });

  expect((await driverA.read(report)).outcome.verdict.reason).toBe(
    '22*******20 için 450200201 bulunamadı.',
  );
});

test('a verdict that matches no report alerts the operator after an hour', async ({ world }) => {
  await world.sendVerdict(sampleReport(), { status: 'accepted' });

  world.passTime(HOUR);
  await world.runDueWork();

  expect(world.alerts()).toEqual(['verdict_unmatched']);
});

test('a correction is not submitted once its original has been accepted after all', async ({
  world,
}) => {
  const { driverA, driverB, report } = await rejectedReport(world);
  const copy = await driverB.confirm(await driverA.confirm(await driverA.correct(report)));

  await world.sendVerdict(report, { status: 'accepted' });

  await expect(driverA.submit(copy)).rejects.toThrow('original_accepted');
});
