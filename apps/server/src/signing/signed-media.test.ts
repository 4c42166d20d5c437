import { declareMedia, removeMedia, samplePhoto, uploadMedia } from '@tutanak/test/media';
import { downloadPdf, pdfImages } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { sampleSignedVersion } from '@tutanak/test/signing';
import { draftReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const photo = await samplePhoto();

/** Both have signed for the photo and B has claimed, but A's phone has not declared it yet. */
async function signedForPhoto(world) {
  const { driverA, driverB, report } = await draftReport(world);
  const media = [{ ...photo.declaration, id: photo.id, role: 'A' }];
  await driverA.sign(report, sampleSignedVersion({ ...report, media }));
  return { driverA, driverB, report: await driverB.claim(report) };
}

test('a signed photo that has arrived cannot be deleted', async ({ world }) => {
  const { driverA, report } = await signedForPhoto(world);
  await uploadMedia(driverA, report, photo);

  await expect(removeMedia(driverA, report, photo)).rejects.toThrow('report_signed');
});

test('A can give up a signed photo that will not upload', async ({ world }) => {
  const { driverA, report } = await signedForPhoto(world);
  await declareMedia(driverA, report, photo);

  expect((await removeMedia(driverA, report, photo)).media).toEqual([]);
});

test('B cannot drop a signed photo that is on its way', async ({ world }) => {
  const { driverA, driverB, report } = await signedForPhoto(world);
  await declareMedia(driverA, report, photo);

  await expect(removeMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('B cannot strike out a signed photo before it is declared', async ({ world }) => {
  const { driverB, report } = await signedForPhoto(world);

  await expect(removeMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('B cannot take a signed photo’s id', async ({ world }) => {
  const { driverB, report } = await signedForPhoto(world);

  await expect(declareMedia(driverB, report, photo)).rejects.toThrow('report_signed');
});

test('a signed photo reaches the signed PDF even after B has withdrawn', async ({ world }) => {
  const { driverA, driverB, report } = await signedForPhoto(world);
  await driverB.withdraw(report);

  await uploadMedia(driverA, report, photo);

  expect(pdfImages(await downloadPdf(driverA, report, 'pdf/signed'))).toHaveLength(1);
});
