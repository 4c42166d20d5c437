import { partyOf } from '@tutanak/domain';
import { sampleVideo } from '@tutanak/test/media';
import { expect, vi } from 'vitest';
import { successorOf } from '../../apps/mobile/src/reports/report-list.ts';
import { test } from './simulation-test.ts';

async function reportLeftWith({ driver, reportId }) {
  return driver.read({ id: successorOf(reportId, await driver.list()) });
}

test('an edit made while Submit is being refused is still sent', async ({
  simulation,
  phoneA,
  phoneB,
}) => {
  await simulation.bothConfirm();
  phoneB.writeStatement('Sonradan ekledim.');
  await phoneB.catchUp();
  phoneA.submit();
  await phoneA.syncOverBadSignal(['reply_overtaken']);

  phoneA.writeStatement('Ben de ekledim.');
  await simulation.settle();

  expect(partyOf(await simulation.read(), 'A').section.statement).toBe('Ben de ekledim.');
});

test('a video that was turned away is sent once a late request wins it the slot', async ({
  simulation,
  phoneA,
  phoneB,
}) => {
  await phoneA.shoot('video');
  await phoneB.shoot('video');
  await phoneB.syncOverBadSignal(['late']);
  await simulation.settle();
  phoneA.deleteFile(1);
  await phoneA.catchUp();

  await phoneB.signal.deliverLateRequests();
  await simulation.settle();

  expect((await simulation.read()).media.at(-1)).toMatchObject({
    role: 'B',
    kind: 'video',
    status: 'uploaded',
  });
});

test('a reply to an earlier sign-in does not overwrite what was typed since', async ({
  world,
  phoneA,
}) => {
  phoneA.writeStatement('Önce.');
  await phoneA.syncOverBadSignal(['reply_overtaken']);
  await phoneA.signIn(world, 'ayse');
  phoneA.writeStatement('Sonra.');

  await phoneA.signal.settleNext('answered');
  await phoneA.killAndRelaunch();

  expect(partyOf(phoneA.shown, 'A').section.statement).toBe('Sonra.');
});

test('a photo deleted offline stays deleted when its driver is removed', async ({
  phoneA,
  phoneB,
}) => {
  phoneB.deleteFile(0);
  await phoneA.driver.separate(phoneA.shown);

  await phoneB.catchUp();
  await phoneB.catchUp();

  expect((await reportLeftWith(phoneB)).media).toEqual([]);
});

test('a photo taken while a removed driver’s files are being moved goes with them', async ({
  phoneA,
  phoneB,
}) => {
  await phoneA.driver.separate(phoneA.shown);
  const { files } = phoneB.device;
  vi.spyOn(files, 'copy').mockImplementationOnce(async (from, to) => {
    await phoneB.shoot('photo');
    await files.copy(from, to);
  });

  await phoneB.catchUp();
  await phoneB.catchUp();

  expect((await reportLeftWith(phoneB)).media).toHaveLength(2);
});

test('a video that ends after its driver was removed reaches their own report', async ({
  phoneA,
  phoneB,
}) => {
  const { session, device } = phoneB;
  const recording = device.files.capture(await sampleVideo());
  await phoneA.driver.separate({ id: phoneA.reportId });
  await phoneB.catchUp();

  await session.mediaIntake.add(phoneB.reportId, recording, { takenAt: null, coordinates: null });
  await phoneB.catchUp();

  const { media } = await reportLeftWith(phoneB);
  expect(media.at(-1)).toMatchObject({ kind: 'video', status: 'uploaded' });
});
