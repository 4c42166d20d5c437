import { givePushToken } from '@tutanak/test/account';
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

const A_AT_FAULT = { status: 'accepted', faultShares: { A: 100, B: 0 } };
const B_AT_FAULT = { status: 'accepted', faultShares: { A: 0, B: 100 } };
const on = (day) => ({ decidedAt: `2027-01-${day}T09:00:00.000Z` });

test.for([
  ['a verdict is revised', [A_AT_FAULT, B_AT_FAULT], [A_AT_FAULT]],
  [
    'the shares follow the acceptance',
    [{ status: 'accepted' }, B_AT_FAULT],
    [{ faultShares: null }],
  ],
  [
    'the earlier decision arrives last',
    [
      { ...B_AT_FAULT, ...on(20) },
      { ...A_AT_FAULT, ...on(12) },
    ],
    [A_AT_FAULT],
  ],
  [
    'the first callback is sent again',
    [{ ...A_AT_FAULT, webhookId: 'one' }, B_AT_FAULT, { ...A_AT_FAULT, webhookId: 'one' }],
    [A_AT_FAULT],
  ],
  ['one decision comes twice', [B_AT_FAULT, B_AT_FAULT], []],
])('the latest decision stands when %s', async ([, callbacks, earlier], { world }) => {
  const { driverA, report } = await submittedReport(world);

  for (const callback of callbacks) await world.sendVerdict(report, callback);

  expect((await driverA.read(report)).outcome).toMatchObject({ verdict: B_AT_FAULT, earlier });
});

test('each new decision is notified, and no repeat', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);
  await givePushToken(driverA);

  for (const callback of [A_AT_FAULT, A_AT_FAULT, B_AT_FAULT])
    await world.sendVerdict(report, callback);
  await world.runDueWork();

  expect(world.services.push.sent).toHaveLength(2);
});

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
