import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR, MEGABYTE } from '@tutanak/domain';
import {
  declareMedia,
  putChunk,
  removeMedia,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { completedReport, joinedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { partialPath, reportFolder } from '../report-store/files.ts';

const video = await sampleVideo({ sizeBytes: 2.5 * MEGABYTE });

async function declaredVideo(world) {
  const stage = await joinedReport(world);
  const { upload } = await declareMedia(stage.driverA, stage.report, video);
  return { ...stage, url: upload.url, folder: reportFolder(world.services, stage.report.id) };
}

test('an upload ends as one file under reports/{reportId}/{mediaId}', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);

  await uploadMedia(driverA, report, video);

  const folder = join(world.services.settings.dataDir, 'reports', report.id);
  expect(readdirSync(folder)).toEqual([video.id]);
  expect(readFileSync(join(folder, video.id)).equals(video.bytes)).toBe(true);
});

test('declaring again gives the offset to resume from', async ({ world }) => {
  const { driverA, report, url } = await declaredVideo(world);
  await putChunk(url, video);

  expect(await declareMedia(driverA, report, video)).toMatchObject({
    upload: { offset: MEGABYTE },
    report: { media: [{ status: 'uploading' }] },
  });
});

test('a repeated or early chunk is only told the offset', async ({ world }) => {
  const { url } = await declaredVideo(world);
  await putChunk(url, video);

  expect(await putChunk(url, video, 0)).toBe(MEGABYTE);
  expect(await putChunk(url, video, 2 * MEGABYTE)).toBe(MEGABYTE);
});

test('a last chunk that arrives several times at once succeeds each time', async ({ world }) => {
  const { url } = await declaredVideo(world);
  const last = await putChunk(url, video, await putChunk(url, video));

  const offsets = await Promise.all([1, 2, 3].map(() => putChunk(url, video, last)));

  expect(offsets).toEqual(Array(3).fill(video.bytes.length));
});

test('a whole file that the server died before checking needs only its last byte', async ({
  world,
}) => {
  const { driverA, report, folder } = await declaredVideo(world);
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    partialPath(world.services, { reportId: report.id, mediaId: video.id }),
    video.bytes,
  );

  const { upload } = await declareMedia(driverA, report, video);
  await putChunk(upload.url, video, upload.offset);

  expect((await driverA.read(report)).media).toMatchObject([{ status: 'uploaded' }]);
});

test('a file that was damaged on the way can be sent again', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);
  const damaged = { ...video, bytes: Buffer.from(video.bytes).fill(0, MEGABYTE) };
  await expect(uploadMedia(driverA, report, damaged)).rejects.toThrow('media_hash_mismatch');

  const { media } = await uploadMedia(driverA, report, video);

  expect(media).toMatchObject([{ status: 'uploaded' }]);
});

test('an upload URL expires', async ({ world }) => {
  const { url } = await declaredVideo(world);

  world.passTime(HOUR);

  await expect(putChunk(url, video)).rejects.toMatchObject({ code: 'upload_url_expired' });
});

test.for([
  ['another item', (url) => url.replace(video.id, crypto.randomUUID())],
  ['a later expiry', (url) => url.replace('expires=', 'expires=9')],
  ['no signature', (url) => url.replace(/&signature=.*/, '')],
])('an upload URL with %s is refused', async ([, alter], { world }) => {
  const { url } = await declaredVideo(world);

  await expect(putChunk(alter(url), video)).rejects.toMatchObject({ code: 'upload_url_expired' });
});

test.for(['', 'bytes 0-9/2621440', 'bytes 0-3/4', 'bytes 2621438-2621441/2621440'])(
  'four bytes with the range "%s" are refused',
  async (range, { world }) => {
    const { url } = await declaredVideo(world);

    const response = await world.http.put(url, {
      body: 'four',
      headers: { 'content-range': range },
    });

    expect(await response.json()).toEqual({ code: 'invalid_request' });
  },
);

test('a chunk of more than a megabyte is refused', async ({ world }) => {
  const { url } = await declaredVideo(world);

  const response = await world.http.put(url, {
    body: new Blob([Buffer.alloc(MEGABYTE + 1)], { type: 'video/mp4' }),
  });

  expect(await response.json()).toEqual({ code: 'too_large' });
});

test('an item that is dropped halfway takes no more chunks and leaves no file', async ({
  world,
}) => {
  const { driverB, report, url, folder } = await declaredVideo(world);
  await putChunk(url, video);

  await removeMedia(driverB, report, video);
  await world.runDueWork();

  await expect(putChunk(url, video)).rejects.toMatchObject({ code: 'not_found' });
  expect(readdirSync(folder)).toEqual([]);
});

test('an upload may finish after the report was withdrawn', async ({ world }) => {
  const { driverA, report } = await declaredVideo(world);
  await driverA.withdraw(report);

  const { media } = await uploadMedia(driverA, report, video);

  expect(media).toMatchObject([{ status: 'uploaded' }]);
});

test('Submit waits for the video, whose arrival leaves the confirmations standing', async ({
  world,
}) => {
  const { driverA, driverB, ...stage } = await completedReport(world);
  const { report } = await declareMedia(driverA, stage.report, video);
  await driverA.confirm(report);
  await driverB.confirm(report);
  await expect(driverB.submit(report)).rejects.toMatchObject({ code: 'report_incomplete' });

  await uploadMedia(driverA, report, video);

  expect((await driverB.submit(report)).state).toBe('submitting');
});

test('the insurer receives every file of both drivers', async ({ world, insurerPeer }) => {
  const { driverA, driverB, ...stage } = await completedReport(world);
  const files = [await samplePhoto(), video, await samplePhoto()];
  await uploadMedia(driverA, stage.report, files[0]);
  await uploadMedia(driverA, stage.report, files[1]);
  const report = await uploadMedia(driverB, stage.report, files[2]);
  await driverA.confirm(report);
  await driverB.confirm(report);

  await driverA.submit(report);
  await world.runDueWork();

  expect(files.map(({ id }) => insurerPeer.files.get(id).toString('base64'))).toEqual(
    files.map(({ bytes }) => bytes.toString('base64')),
  );
});
