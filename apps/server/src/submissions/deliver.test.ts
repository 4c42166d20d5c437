import { readFileSync } from 'node:fs';
import { MINUTE } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { confirmedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('an acknowledged report has passed through every state', async ({ world }) => {
  const { report } = await submittedReport(world);

  expect(report.timeline.map(({ state }) => state)).toEqual([
    'draft',
    'awaiting_party_b',
    'awaiting_confirm',
    'submitting',
    'submitted',
  ]);
});

test('the submission names both drivers and both insurers', async ({ world }) => {
  const { report } = await submittedReport(world);

  expect(world.services.insurer.submissions.get(report.id).parties).toMatchObject([
    { nationalId: '11111111110', section: { insurerCode: '007' } },
    { nationalId: '22222222220', section: { insurerCode: '045' } },
  ]);
});

test('a lost acknowledgement is retried', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);
  const { insurer } = world.services;
  insurer.once('received', () => {
    throw new Error('The connection dropped after the insurer had recorded the report.');
  });
  await driverA.submit(report);
  await world.runDueWork();
  expect((await driverA.read(report)).state).toBe('submitting');

  world.passTime(MINUTE);
  await world.runDueWork();

  expect((await driverA.read(report)).state).toBe('submitted');
  expect([...insurer.submissions.keys()]).toEqual([report.id]);
});

test('a permanent refusal reaches the drivers as a rejection', async ({ world, insurerPeer }) => {
  const { driverA, driverB, report } = await confirmedReport(world);
  const reason = 'Poliçe bulunamadı.';
  insurerPeer.answerWith((reply) => reply.status(422).send({ reason }));

  await driverA.submit(report);
  await world.runDueWork();

  expect(await driverB.read(report)).toMatchObject({
    state: 'rejected',
    outcome: { verdict: { reason } },
  });
});

test('every key that the insurer gets is on the insurer’s page', async ({ world }) => {
  const { report } = await submittedReport(world);
  const { pdf, ...received } = world.services.insurer.submissions.get(report.id);
  const [party] = received.parties;

  const page = readFileSync('docs/insurer.md', 'utf8');
  const keys = [received, received.scene, party, party.section].flatMap(Object.keys);
  expect(keys.filter((key) => !new RegExp(`["\`]${key}["\`]`).test(page))).toEqual([]);
});
