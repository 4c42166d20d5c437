import { DAY } from '@tutanak/domain';
import { removeMedia, samplePhoto, uploadMedia } from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { signedAheadOf } from '@tutanak/test/stages';
import { expect } from 'vitest';

const photo = await samplePhoto();

async function atInsurer(world, report) {
  await world.runDueWork();
  return world.services.insurer.submissions.get(report.id)?.media;
}

test('a signed report waits for its photo, and goes when that is in', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);
  expect(await atInsurer(world, report)).toBeUndefined();

  await uploadMedia(driverA, report, photo);

  expect(await atInsurer(world, report)).toMatchObject([{ status: 'uploaded' }]);
});

test('a photo that the phone has lost is noted, and bars nothing', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);

  await removeMedia(driverA, report, photo);

  expect(await atInsurer(world, report)).toMatchObject([
    { sha256: photo.declaration.sha256, status: 'failed' },
  ]);
});

test('after a day it goes without a photo that never came', async ({ world }) => {
  const { report } = await signedAheadOf(world, photo);

  world.passTime(DAY);

  expect(await atInsurer(world, report)).toMatchObject([{ status: 'pending' }]);
});

test('a signed photo cannot be deleted', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);
  await uploadMedia(driverA, report, photo);

  await expect(removeMedia(driverA, report, photo)).rejects.toThrow('report_closed');
});

test('another picture cannot take a signed photo’s place', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);
  const forged = { ...photo, bytes: Buffer.from(photo.bytes).fill(1, 700, 710) };

  await expect(uploadMedia(driverA, report, forged)).rejects.toThrow('media_hash_mismatch');
});

test('the operator hears of a photo that arrives after the report has gone', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);
  world.passTime(DAY);
  await world.runDueWork();

  await uploadMedia(driverA, report, photo);

  expect(world.alerts()).toContain('file_after_delivery');
});
