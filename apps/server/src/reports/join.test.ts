import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { draftReport, joinedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

async function mistypeFiveTimes(driver) {
  for (let tries = 0; tries < 5; tries++) {
    await expect(driver.typeCode('000000')).rejects.toThrow('join_code_invalid');
  }
}

test('a code typed in lower case makes its typist driver B', async ({ world }) => {
  const { driverB, report } = await draftReport(world);

  const joined = await driverB.typeCode(` ${report.invite.code.toLowerCase()} `);

  expect(joined).toMatchObject({ id: report.id, myRole: 'B', state: 'awaiting_party_b' });
});

test('joining again after a lost reply changes nothing', async ({ world }) => {
  const { driverB, report } = await joinedReport(world);

  expect(await driverB.scan(report)).toEqual(report);
});

test('of two simultaneous joins one wins', async ({ world }) => {
  const { driverB, report } = await draftReport(world);
  const rival = await world.signIn('cem');

  const results = await Promise.allSettled([driverB.scan(report), rival.scan(report)]);

  expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a driver cannot join their own report', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  await expect(driverA.scan(report)).rejects.toThrow('own_report');
});

test('a code expires after 24 hours', async ({ world }) => {
  const { driverB, report } = await draftReport(world);
  world.passTime(DAY);

  await expect(driverB.scan(report)).rejects.toThrow('join_code_invalid');
});

test('a full report answers like an unknown code', async ({ world }) => {
  const { report } = await joinedReport(world);
  const third = await world.signIn('cem');

  await expect(third.typeCode(report.invite.code)).rejects.toThrow('join_code_invalid');
});

test('a link to a draft that is still on its phone says so', async ({ world }) => {
  const driver = await world.signIn('burak');

  await expect(driver.scan({ id: randomUUID(), invite: { code: 'ABC123' } })).rejects.toThrow(
    'report_not_arrived',
  );
});

test('after five wrong codes in an hour even the right one is refused', async ({ world }) => {
  const { driverB, report } = await draftReport(world);

  await mistypeFiveTimes(driverB);

  await expect(driverB.typeCode(report.invite.code)).rejects.toThrow('join_attempts_exceeded');
});

test('ten wrong codes use up the day', async ({ world }) => {
  const { driverB, report } = await draftReport(world);
  await mistypeFiveTimes(driverB);
  world.passTime(HOUR);
  await mistypeFiveTimes(driverB);
  world.passTime(HOUR);

  await expect(driverB.typeCode(report.invite.code)).rejects.toThrow('join_attempts_exceeded');
});

test('a driver who has mistyped too often can still scan', async ({ world }) => {
  const { driverB, report } = await draftReport(world);
  await mistypeFiveTimes(driverB);

  expect((await driverB.scan(report)).myRole).toBe('B');
});

test('a removed driver cannot go on guessing the new code through links', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);
  const reopened = await driverA.separate(report);

  for (let tries = 0; tries < 20; tries++) {
    await expect(driverB.scan(report)).rejects.toThrow('join_code_invalid');
  }

  await expect(driverB.scan(reopened)).rejects.toThrow('join_attempts_exceeded');
});

test('the link that B joined by still leads B to the report once it has expired', async ({
  world,
}) => {
  const { driverB, report } = await joinedReport(world);

  world.passTime(DAY);

  expect(await driverB.scan(report)).toEqual(report);
});

test('when each scans the other, both end up in one report', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);

  expect(await driverA.scan(await driverB.startReport())).toMatchObject({
    id: report.id,
    myRole: 'A',
  });
});

test('the link of a deleted draft is no longer valid', async ({ world }) => {
  const { driverA, driverB, report } = await draftReport(world);

  await driverA.delete(report);

  await expect(driverB.scan(report)).rejects.toMatchObject({ code: 'join_code_invalid' });
});

test('a record of one’s own admits nobody', async ({ world }) => {
  const { driverA, driverB, report } = await draftReport(world);
  await driverA.saveScene(report, { aloneBecause: 'no_agreement' });

  await expect(driverB.scan(report)).rejects.toThrow('join_code_invalid');
});
