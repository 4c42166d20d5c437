import { globSync } from 'node:fs';
import { MEGABYTE } from '@tutanak/domain';
import {
  declareMedia,
  putChunk,
  sampleFile,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { draftReport } from '@tutanak/test/stages';
import sharp from 'sharp';
import { expect } from 'vitest';
import { reportFolder } from '../report-store/files.ts';

const photo = await samplePhoto();
const video = await sampleVideo();
const streamableVideo = await sampleVideo({ indexFirst: true });
const longVideo = await sampleVideo({ durationSec: 62 });
const png = await sharp(photo.bytes).png().toBuffer();
const asVideo = { kind: 'video', durationSec: 3 };

function claimingSide(jpeg, pixels) {
  const forged = Buffer.from(jpeg);
  const frameHeader = forged.indexOf(Buffer.from([0xff, 0xc0]));
  forged.writeUInt16BE(pixels, frameHeader + 5);
  forged.writeUInt16BE(pixels, frameHeader + 7);
  return forged;
}

test.for([
  ['a PNG as a photo', 'media_wrong_type', sampleFile(png)],
  ['a video as a photo', 'media_wrong_type', sampleFile(video.bytes)],
  ['a photo as a video', 'media_wrong_type', sampleFile(photo.bytes, asVideo)],
  ['a truncated photo', 'media_damaged', sampleFile(photo.bytes.subarray(0, -200))],
  ['a photo cut in its header', 'media_damaged', sampleFile(photo.bytes.subarray(0, 30))],
  [
    'a video cut before its index',
    'media_damaged',
    sampleFile(video.bytes.subarray(0, 100), asVideo),
  ],
  ['a video cut in its index', 'media_damaged', sampleFile(video.bytes.subarray(0, -50), asVideo)],
  [
    'a video cut in its frames',
    'media_damaged',
    sampleFile(streamableVideo.bytes.subarray(0, -5), asVideo),
  ],
  ['a wrong hash', 'media_hash_mismatch', sampleFile(photo.bytes, { sha256: '0'.repeat(64) })],
  [
    'an image of absurd dimensions',
    'image_dimensions',
    sampleFile(claimingSide(photo.bytes, 60_000)),
  ],
  ['a long video declared as short', 'video_too_long', sampleFile(longVideo.bytes, asVideo)],
])('%s is refused as %s and leaves no file', async ([, code, file], { world }) => {
  const { driverA, report } = await draftReport(world);

  await expect(uploadMedia(driverA, report, file)).rejects.toMatchObject({ code });

  expect((await driverA.read(report)).media).toMatchObject([{ status: 'failed' }]);
  expect(globSync('*', { cwd: reportFolder(world.services, report.id) })).toEqual([]);
});

test('a false type is refused at its first chunk', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const file = sampleFile(Buffer.alloc(3 * MEGABYTE), asVideo);
  const { upload } = await declareMedia(driverA, report, file);

  await expect(putChunk(upload.url, file)).rejects.toMatchObject({ code: 'media_wrong_type' });
});

test('a video is listed with its measured duration', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const { bytes } = await sampleVideo({ durationSec: 60 });

  const { media } = await uploadMedia(driverA, report, sampleFile(bytes, asVideo));

  expect(media).toMatchObject([{ status: 'uploaded', durationSec: 60 }]);
});

test.for([[3], [200]])(
  'a video with %i bytes after its last box is taken',
  async ([count], { world }) => {
    const { driverA, report } = await draftReport(world);
    const file = sampleFile(Buffer.concat([video.bytes, Buffer.alloc(count, 'SEFT')]), asVideo);

    expect((await uploadMedia(driverA, report, file)).media).toMatchObject([
      { status: 'uploaded' },
    ]);
  },
);

test('an upload waits while the disk is below its floor, and then goes on', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const file = await sampleVideo({ sizeBytes: 3 * MEGABYTE });
  const { upload } = await declareMedia(driverA, report, file);
  const offset = await putChunk(upload.url, file);
  world.services.settings.minFreeDiskBytes = Number.MAX_SAFE_INTEGER;
  await expect(putChunk(upload.url, file, offset)).rejects.toMatchObject({ code: 'disk_full' });

  world.services.settings.minFreeDiskBytes = 0;

  expect(await putChunk(upload.url, file, offset)).toBe(2 * MEGABYTE);
});
