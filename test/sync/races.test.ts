import { partyOf } from '@tutanak/domain';
import { sampleVideo } from '@tutanak/test/media';
import { expect, vi } from 'vitest';
import { successorOf } from '../../apps/mobile/src/features/overview/departure.ts';
import { test } from './roadside-test.ts';

async function reportLeftWith({ direct, reportId }) {
  return direct.read({ id: successorOf(reportId, await direct.list()) });
}

test('an edit made while Submit is being refused is still sent', async ({
  roadside,
  driverA,
  driverB,
}) => {
  await roadside.bothPress('confirm');
  driverB.writeStatement('Sonradan ekledim.');
  await driverB.phone.catchUp();
  driverA.submit();
  await driverA.phone.struggle(['reply_overtaken']);

  driverA.writeStatement('Ben de ekledim.');
  await roadside.settle();

  expect(partyOf(await roadside.read(), 'A').section.statement).toBe('Ben de ekledim.');
});

test('a video that was turned away is sent once a late request wins it the slot', async ({
  roadside,
  driverA,
  driverB,
}) => {
  await driverA.shoot('video');
  await driverB.shoot('video');
  await driverB.phone.struggle(['late']);
  await roadside.settle();
  driverA.deleteFile(1);
  await driverA.phone.catchUp();

  await driverB.phone.signal.deliverStragglers();
  await roadside.settle();

  expect((await roadside.read()).media.at(-1)).toMatchObject({
    role: 'B',
    kind: 'video',
    status: 'uploaded',
  });
});

test('a reply to an earlier sign-in does not overwrite what was typed since', async ({
  driverA,
}) => {
  driverA.writeStatement('Önce.');
  await driverA.phone.struggle(['reply_overtaken']);
  await driverA.phone.signIn();
  driverA.writeStatement('Sonra.');

  await driverA.phone.signal.deal('answered');
  await driverA.phone.killAndRelaunch();

  expect(partyOf(driverA.shown, 'A').section.statement).toBe('Sonra.');
});

test('a photo deleted offline stays deleted when its driver is removed', async ({
  driverA,
  driverB,
}) => {
  driverB.deleteFile(0);
  await driverA.direct.separate(driverA.shown);

  await driverB.phone.catchUp();
  await driverB.phone.catchUp();

  expect((await reportLeftWith(driverB)).media).toEqual([]);
});

test('a photo taken while a removed driver’s files are being moved goes with them', async ({
  driverA,
  driverB,
}) => {
  await driverA.direct.separate(driverA.shown);
  const { files } = driverB.phone.device;
  vi.spyOn(files, 'copy').mockImplementationOnce(async (from, to) => {
    await driverB.shoot('photo');
    await files.copy(from, to);
  });

  await driverB.phone.catchUp();
  await driverB.phone.catchUp();

  expect((await reportLeftWith(driverB)).media).toHaveLength(2);
});

test('a video that ends after its driver was removed reaches their own report', async ({
  driverA,
  driverB,
}) => {
  const { session, device } = driverB.phone;
  const recording = device.files.capture(await sampleVideo());
  await driverA.direct.separate({ id: driverA.reportId });
  await driverB.phone.catchUp();

  await session.mediaIntake.add(driverB.reportId, recording, { takenAt: null, coordinates: null });
  await driverB.phone.catchUp();

  const { media } = await reportLeftWith(driverB);
  expect(media.at(-1)).toMatchObject({ kind: 'video', status: 'uploaded' });
});
