import { readdir, rm } from 'node:fs/promises';
import { addPhoto, downloadMedia, uploadMedia } from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { mediaPath, reportFolder } from '../report-store/files.ts';

async function photographedReport(world) {
  const stage = await completedReport(world);
  const photoOfA = await addPhoto(stage.driverA, stage.report);
  const photoOfB = await addPhoto(stage.driverB, stage.report);
  return { ...stage, report: await stage.driverA.read(stage.report), photoOfA, photoOfB };
}

test('a removed driver finds their photo in their own report', async ({ world }) => {
  const { driverA, driverB, report, photoOfB } = await photographedReport(world);

  await driverA.separate(report);
  await world.runDueWork();

  const [own] = await driverB.list();
  expect(await downloadMedia(driverB, own, photoOfB)).toEqual(photoOfB.bytes);
});

test('a removed driver can reach the other’s photo through neither report', async ({ world }) => {
  const { driverA, driverB, report, photoOfA } = await photographedReport(world);

  await driverA.separate(report);

  const [own] = await driverB.list();
  await expect(downloadMedia(driverB, report, photoOfA)).rejects.toMatchObject({ status: 410 });
  await expect(downloadMedia(driverB, own, photoOfA)).rejects.toMatchObject({ status: 404 });
});

test('a file that the disk has lost keeps nobody from leaving', async ({ world }) => {
  const { driverB, report, photoOfB } = await photographedReport(world);
  await rm(mediaPath(world.services, report.id, photoOfB.id));

  expect(await driverB.separate(report)).toMatchObject({ myRole: 'A', media: [] });
});

test('a driver who leaves takes their photo out of the report', async ({ world }) => {
  const { driverB, report, photoOfA } = await photographedReport(world);

  await driverB.separate(report);
  await world.runDueWork();

  expect(await readdir(reportFolder(world.services, report.id))).toEqual([photoOfA.id]);
});

test('a correction carries the other driver’s photo over too', async ({ world }) => {
  const { driverA, driverB, report, photoOfB } = await photographedReport(world);
  await driverB.confirm(report);
  await driverA.submit(await driverA.confirm(report));
  await world.runDueWork();
  await world.sendVerdict(report, { status: 'rejected' });

  const correction = await driverA.correct(report);

  expect(await downloadMedia(driverA, correction, photoOfB)).toEqual(photoOfB.bytes);
});

test('a photo that comes back with a driver who rejoins is not erased', async ({ world }) => {
  const { driverA, driverB, report, photoOfB } = await photographedReport(world);
  await driverB.scan(await driverA.separate(report));
  await uploadMedia(driverB, report, photoOfB);

  await world.runDueWork();

  expect(await downloadMedia(driverA, report, photoOfB)).toEqual(photoOfB.bytes);
});
