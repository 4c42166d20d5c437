import { truncateSync } from 'node:fs';
import { MEGABYTE, MINUTE, SECOND } from '@tutanak/domain';
import { sampleVideo } from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { submittingReport } from '@tutanak/test/stages';
import { expect, vi } from 'vitest';
import { COMMANDS } from '../admin/commands.ts';
import { mediaPath } from '../report-store/files.ts';
import { Deliveries } from './deliver.ts';

test.for([400, 409, 413])(
  'the operator can read why the insurer answered %i',
  async (status, { world, insurerPeer }) => {
    insurerPeer.answerWith((reply) => reply.status(status).send('Acente kodu eksik'));
    await submittingReport(world);

    await world.runDueWork();

    expect(COMMANDS.stuck(world.services)).toContain(
      `The insurer answered with status code ${status}. Acente kodu eksik`,
    );
  },
);

test('the insurer’s Retry-After is obeyed', async ({ world, insurerPeer }) => {
  insurerPeer.answerWith((reply) => reply.status(503).header('retry-after', 1800).send());
  await submittingReport(world);
  const callsSoFar = [];

  for (const minutes of [0, 29, 2]) {
    world.passTime(minutes * MINUTE);
    await world.runDueWork();
    callsSoFar.push(insurerPeer.calls.length);
  }

  expect(callsSoFar).toEqual([1, 1, 2]);
});

test.for([
  ['a time that has no zone', { receivedAt: '2027-01-07T08:20:02' }],
  ['a phone number that is none', { phones: { A: { claimsPhone: 'ask your agent' } } }],
])('a receipt with %s still counts', async ([, oddity], { world, insurerPeer }) => {
  insurerPeer.answerWith((reply) => reply.status(201).send({ insurerRef: 'KTT-1', ...oddity }));
  const { driverA, report } = await submittingReport(world);

  await world.runDueWork();

  expect((await driverA.read(report)).state).toBe('submitted');
});

test('a video that was cut short on disk is not delivered', async ({ world }) => {
  const video = await sampleVideo({ sizeBytes: 3 * MEGABYTE });
  const { report } = await submittingReport(world, video);
  truncateSync(mediaPath(world.services, report.id, video.id), MEGABYTE);

  await world.runDueWork();

  expect(COMMANDS.stuck(world.services)).toContain(`File ${video.id} is lost or damaged.`);
});

test('eight submissions that hang hold up a healthy one for seconds only', async ({ world }) => {
  const hanging = Promise.withResolvers();
  const submitReport = vi.spyOn(world.services.insurer, 'submitReport');
  for (let count = 0; count < 8; count++) {
    submitReport.mockReturnValueOnce(hanging.promise);
    await submittingReport(world);
  }
  const deliveries = new Deliveries(world.services);
  deliveries.startDue(world.services.now());
  await expect.poll(() => submitReport.mock.calls, { timeout: 20_000 }).toHaveLength(8);
  const { driverA, report } = await submittingReport(world);

  world.passTime(6 * SECOND);
  deliveries.startDue(world.services.now());

  await expect
    .poll(() => driverA.read(report), { timeout: 20_000 })
    .toMatchObject({ state: 'submitted' });
  hanging.reject(new Error('The insurer hung up.'));
  await deliveries.finished();
});
