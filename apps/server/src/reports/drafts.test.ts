import { DAY, HOUR, instantAfter, MINUTE } from '@tutanak/domain';
import { SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport, joinedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('creating a draft twice makes one draft', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  await driverA.startReport({ id: report.id, joinCode: report.invite.code });

  expect(await driverA.list()).toMatchObject([{ id: report.id, state: 'draft' }]);
});

test('reports are listed newest first', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  world.passTime(MINUTE);
  const newer = await driverA.startReport();

  expect((await driverA.list()).map(({ id }) => id)).toEqual([newer.id, report.id]);
});

test('a live code cannot be used for another report', async ({ world }) => {
  const { driverB, report } = await draftReport(world);

  await expect(driverB.startReport({ joinCode: report.invite.code })).rejects.toThrow(
    'join_code_taken',
  );
});

test('an expired code is free again', async ({ world }) => {
  const { driverB, report } = await draftReport(world);
  world.passTime(DAY);

  const next = await driverB.startReport({ joinCode: report.invite.code });

  expect(next.invite.code).toBe(report.invite.code);
});

test('an accident in the future is refused', async ({ world }) => {
  const driver = await world.signIn('ayse');
  const scene = { occurredAt: instantAfter(new Date(), HOUR) };

  await expect(driver.startReport({ scene })).rejects.toThrow('time_in_future');
});

test('saving driver A’s details moves a draft on', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  expect((await driverA.saveParty(report, SECTION_A)).state).toBe('awaiting_party_b');
});

test('the creator can delete a draft', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  await driverA.delete(report);

  expect(await driverA.list()).toEqual([]);
});

test('a report that is past its draft cannot be deleted', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);

  await expect(driverA.delete(report)).rejects.toThrow('not_a_draft');
});
