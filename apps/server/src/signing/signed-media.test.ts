import {
  declareMedia,
  removeMedia,
  sampleFile,
  samplePhoto,
  uploadMedia,
} from '@tutanak/test/media';
import { downloadPdf, pdfImages } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { signedAheadOf } from '@tutanak/test/stages';
import { expect } from 'vitest';

const photo = await samplePhoto();

async function claimedAheadOfPhoto(world) {
  const stage = await signedAheadOf(world, photo);
  return { ...stage, report: await stage.driverB.claim(stage.report) };
}

test('a signed photo that has arrived cannot be deleted', async ({ world }) => {
  const { driverA, report } = await claimedAheadOfPhoto(world);
  await uploadMedia(driverA, report, photo);

  await expect(removeMedia(driverA, report, photo)).rejects.toThrow('report_signed');
});

test('A can give up a signed photo that will not upload', async ({ world }) => {
  const { driverA, report } = await claimedAheadOfPhoto(world);
  await declareMedia(driverA, report, photo);

  expect((await removeMedia(driverA, report, photo)).media).toEqual([]);
});

test('B cannot drop a signed photo that is on its way', async ({ world }) => {
  const { driverA, driverB, report } = await claimedAheadOfPhoto(world);
  await declareMedia(driverA, report, photo);

  await expect(removeMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('B cannot strike out a signed photo before it is declared', async ({ world }) => {
  const { driverB, report } = await claimedAheadOfPhoto(world);

  await expect(removeMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('B cannot take a signed photo’s id', async ({ world }) => {
  const { driverB, report } = await claimedAheadOfPhoto(world);

  await expect(declareMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('a signed photo reaches the signed PDF even after B has withdrawn', async ({ world }) => {
  const { driverA, driverB, report } = await claimedAheadOfPhoto(world);
  await driverB.withdraw(report);

  await uploadMedia(driverA, report, photo);

  expect(pdfImages(await downloadPdf(driverA, report, 'pdf/signed'))).toHaveLength(1);
});

test('a signed photo keeps its place among the ten', async ({ world }) => {
  const { driverB, report } = await claimedAheadOfPhoto(world);
  const addAnother = () => declareMedia(driverB, report, sampleFile(photo.bytes));
  for (let count = 0; count < 9; count++) await addAnother();

  await expect(addAnother()).rejects.toThrow('photo_limit');
});
