import { formatInstant, MEDIA_LIMITS, MINUTE } from '@tutanak/domain';
import {
  declareMedia,
  sampleFile,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { downloadPdf, pdfImages, pdfText } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import { noisyPhoto } from '@tutanak/test/worst-case';
import sharp from 'sharp';
import { expect } from 'vitest';

test('a photo is printed with its time, place and hash', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  const takenAt = report.scene.occurredAt;
  const photo = await samplePhoto({ takenAt, coordinates: { lat: 41.5, lng: 28.25 } });
  await uploadMedia(driverB, report, photo);

  const pdf = await downloadPdf(driverA, report);

  expect(pdfImages(pdf)).toHaveLength(1);
  expect(pdfText(pdf)).toContain(
    `Driver B ${formatInstant(takenAt)} · GPS 41.50000, 28.25000 SHA-256 ${photo.declaration.sha256}`,
  );
});

test('a photo from the gallery is given no time or place', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await uploadMedia(driverA, report, await samplePhoto());

  expect(pdfText(await downloadPdf(driverA, report))).toContain('Time not known · Place not known');
});

test('a photo that is stored on its side is printed upright', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  const { bytes } = await samplePhoto({ width: 320, height: 240 });
  const onItsSide = await sharp(bytes).withMetadata({ orientation: 6 }).toBuffer();
  await uploadMedia(driverA, report, sampleFile(onItsSide));

  expect(pdfImages(await downloadPdf(driverA, report))).toEqual([{ width: 240, height: 320 }]);
});

test('ten noisy photos make a PDF of under 3 MB', { timeout: 60_000 }, async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  for (let count = 0; count < MEDIA_LIMITS.photo.count; count++) {
    await uploadMedia(driverA, report, await noisyPhoto());
  }

  const pdf = await downloadPdf(driverA, report);

  expect(pdfImages(pdf)).toHaveLength(10);
  expect(pdf.length).toBeLessThan(3_000_000);
});

test('a video that came late names the driver who had already confirmed', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  const video = await sampleVideo();
  await driverB.confirm((await declareMedia(driverA, report, video)).report);
  world.passTime(MINUTE);
  await driverA.confirm(await uploadMedia(driverA, report, video));

  const text = pdfText(await downloadPdf(driverA, report));

  expect(text).toContain('The video arrived after confirmation by driver B.');
});

test('a video that came in time is listed by its hash, with no such note', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  const video = await sampleVideo();
  await driverA.confirm(await uploadMedia(driverA, report, video));

  const text = pdfText(await downloadPdf(driverA, report));

  expect(text).toContain(video.declaration.sha256);
  expect(text).not.toContain('after confirmation');
});
