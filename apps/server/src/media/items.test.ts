import { existsSync } from 'node:fs';
import { MEGABYTE } from '@tutanak/domain';
import {
  declareMedia,
  removeMedia,
  sampleFile,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  confirmedReport,
  joinedReport,
  submittedReport,
} from '@tutanak/test/stages';
import { expect } from 'vitest';
import { mediaPath } from '../report-store/files.ts';

const photo = await samplePhoto();
const video = await sampleVideo();

const confirmations = ({ parties }) => parties.filter((party) => party.confirmedAt).length;

test('of twelve photos that two drivers declare at once, ten get a slot', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);
  const drivers = [...Array(6).fill(driverA), ...Array(6).fill(driverB)];

  const results = await Promise.allSettled(
    drivers.map((driver) => declareMedia(driver, report, sampleFile(photo.bytes))),
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual([
    'photo_limit',
    'photo_limit',
  ]);
  expect((await driverA.read(report)).media).toHaveLength(10);
});

test('a report takes one video', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);
  await declareMedia(driverA, report, video);

  await expect(declareMedia(driverB, report, await sampleVideo())).rejects.toMatchObject({
    code: 'video_limit',
  });
});

test.for([
  [{ sizeBytes: 10 * MEGABYTE + 1 }, 'media_too_large'],
  [{ kind: 'video', sizeBytes: 100 * MEGABYTE + 1 }, 'media_too_large'],
  [{ kind: 'video', durationSec: 62 }, 'video_too_long'],
])('a declaration with %o is refused as %s', async ([declared, code], { world }) => {
  const { driverA, report } = await joinedReport(world);

  await expect(
    declareMedia(driverA, report, sampleFile(photo.bytes, declared)),
  ).rejects.toMatchObject({ code });
});

test('a driver gets no upload URL for the other’s item', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);
  await declareMedia(driverA, report, photo);

  await expect(declareMedia(driverB, report, photo)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('a submitted report takes no more', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  await expect(declareMedia(driverA, report, photo)).rejects.toMatchObject({
    code: 'report_closed',
  });
});

test('adding an item clears both confirmations', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);

  expect(confirmations((await declareMedia(driverA, report, photo)).report)).toBe(0);
});

test('deleting an uploaded item clears both confirmations', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await driverB.confirm(await driverA.confirm(await uploadMedia(driverA, report, photo)));

  expect(confirmations(await removeMedia(driverA, report, photo))).toBe(0);
});

test('dropping an item that never arrived leaves both confirmations', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await driverB.confirm(await driverA.confirm((await declareMedia(driverA, report, video)).report));

  const dropped = await removeMedia(driverB, report, video);

  expect(dropped.media).toEqual([]);
  expect(confirmations(dropped)).toBe(2);
});

test('deleting an item erases its file', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);
  await uploadMedia(driverA, report, photo);

  await removeMedia(driverA, report, photo);
  await world.runDueWork();

  expect(existsSync(mediaPath(world.services, report.id, photo.id))).toBe(false);
});

test('a driver cannot delete what the other has uploaded', async ({ world }) => {
  const { driverA, driverB, report } = await joinedReport(world);
  await uploadMedia(driverA, report, photo);

  await expect(removeMedia(driverB, report, photo)).rejects.toMatchObject({ code: 'not_allowed' });
});

test('a declaration that arrives after its removal adds nothing', async ({ world }) => {
  const { driverA, report } = await joinedReport(world);
  await removeMedia(driverA, report, photo);

  expect(await declareMedia(driverA, report, photo)).toMatchObject({
    report: { media: [] },
    upload: null,
  });
});
