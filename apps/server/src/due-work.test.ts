import { HOUR } from '@tutanak/domain';
import { test as serverTest } from '@tutanak/test/server-test';
import { confirmedReport } from '@tutanak/test/stages';
import { expect, vi } from 'vitest';
import { startDueWork } from './due-work.ts';

const PATIENTLY = { timeout: 30_000 };

const test = serverTest.extend({
  /** Due work is running, and the insurer is sitting on one submission without answering. */
  hanging: async ({ world }, provide) => {
    const answer = Promise.withResolvers();
    const submitReport = vi.spyOn(world.services.insurer, 'submitReport');
    submitReport.mockReturnValueOnce(answer.promise);
    const { driverA, report } = await confirmedReport(world);
    await driverA.submit(report);
    const stop = startDueWork(world.services);
    await expect.poll(() => submitReport.mock.calls, PATIENTLY).toHaveLength(1);

    await provide(report);
    answer.reject(new Error('The insurer hung up.'));
    await stop();
  },
});

test('a slow submission does not hold up the next', async ({ world, hanging }) => {
  const { driverA, report } = await confirmedReport(world);

  await driverA.submit(report);

  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });
  expect(await driverA.read(hanging)).toMatchObject({ state: 'submitting' });
});

test('a slow submission does not hold up other due work', async ({ world, hanging }) => {
  world.passTime(HOUR);

  await expect
    .poll(() => world.services.monitor.reports[0]?.[0].message, PATIENTLY)
    .toBe(`The submission of report ${hanging.id} is overdue.`);
});

test('a submission that is under way is not sent again', async ({ world, hanging }) => {
  world.passTime(HOUR);

  // A later submission goes out behind it in the queue.
  const { driverA, report } = await confirmedReport(world);
  await driverA.submit(report);
  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });

  expect(world.services.insurer.submissions.has(hanging.id)).toBe(false);
});
