import { declareMedia, mediaUrl, samplePhoto, sampleVideo, uploadMedia } from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { joinedReport } from '@tutanak/test/stages';
import sharp from 'sharp';
import { expect } from 'vitest';

const photo = await samplePhoto({ width: 800, height: 600 });

async function uploaded(world, file) {
  const { driverA, driverB, report } = await joinedReport(world);
  await uploadMedia(driverA, report, file);
  return { driverB, url: mediaUrl(report, file) };
}

test('the other driver gets the very photo, and no cache may keep it', async ({ world }) => {
  const { driverB, url } = await uploaded(world, photo);

  const response = await driverB.request('GET', url);

  expect(photo.bytes.equals(await response.bytes())).toBe(true);
  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cache-control': 'private, no-store',
  });
});

test('a thumbnail is a small square', async ({ world }) => {
  const { driverB, url } = await uploaded(world, photo);

  const response = await driverB.request('GET', `${url}/thumbnail`);

  expect(await sharp(await response.bytes()).metadata()).toMatchObject({ width: 320, height: 320 });
});

test('a video is served in ranges, as players ask for it', async ({ world }) => {
  const { driverB, url } = await uploaded(world, await sampleVideo());

  const response = await driverB.request('GET', url, { headers: { range: 'bytes=4-7' } });

  expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
});

test('an item that has not arrived cannot be fetched', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);
  await declareMedia(driverA, report, photo);

  await expect(driverA.call('GET', mediaUrl(report, photo))).rejects.toMatchObject({ status: 404 });
});
