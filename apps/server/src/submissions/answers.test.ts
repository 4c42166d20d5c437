import { test } from '@tutanak/test/server-test';
import { confirmedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('a verdict arrives with its fault shares', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);
  const verdict = { status: 'accepted', faultShares: { A: 0, B: 100 } };

  await world.sendVerdict(report, verdict);

  expect(await driverA.read(report)).toMatchObject({ state: 'accepted', outcome: { verdict } });
});

test('a verdict that comes before the acknowledgement takes effect with it', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);
  await driverA.submit(report);

  await world.sendVerdict(report, { status: 'accepted' });
  await world.runDueWork();

  expect((await driverA.read(report)).state).toBe('accepted');
});

test.for(['accepted', 'rejected'])(
  'a second verdict (%s) changes nothing',
  async (status, { world }) => {
    const { driverA, report } = await submittedReport(world);
    await world.sendVerdict(report, { status: 'accepted' });
    const decided = await driverA.read(report);

    const response = await world.sendVerdict(report, { status });

    expect(response.status).toBe(204);
    expect(await driverA.read(report)).toEqual(decided);
  },
);

test('a wrongly signed callback changes nothing', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  const response = await world.sendVerdict(
    report,
    { status: 'accepted' },
    `whsec_${'A'.repeat(44)}`,
  );

  expect(response.status).toBe(401);
  expect(await driverA.read(report)).toEqual(report);
});
