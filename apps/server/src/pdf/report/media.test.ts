import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { formatInstant, MEDIA_LIMITS, MINUTE } from '@tutanak/domain';
import {
  declareMedia,
  sampleFile,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { downloadPdf, pdfImages, pdfText, samplePdf } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import { noisyPhoto } from '@tutanak/test/worst-case';
import sharp from 'sharp';
import { expect, onTestFinished } from 'vitest';

/** The PDF of a report whose one file is this picture, uploaded as that kind. */
async function pdfWithFile({ id, bytes, declaration }, kind) {
  const folder = await mkdtemp(join(tmpdir(), 'tutanak-pdf-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await writeFile(join(folder, id), bytes);
  const uploadedAt = new Date().toISOString();
  const item = { ...declaration, id, kind, role: 'A', status: 'uploaded', uploadedAt };
  return samplePdf({ media: [item] }, folder);
}

test.for([
  ['photo', 1],
  ['licence', 0],
  ['certificate', 0],
] as const)('a file of the kind %s puts %i pictures into the PDF', async ([kind, count]) => {
  expect(pdfImages(await pdfWithFile(await samplePhoto(), kind))).toHaveLength(count);
});

test('a document’s photo is listed by its hash, as going to the insurer separately', async () => {
  const licence = await samplePhoto();

  expect(pdfText(await pdfWithFile(licence, 'licence'))).toContain(
    `Belge fotoğrafı · Sürücü A ${licence.declaration.sha256} Bu belgede yer almaz; sigorta şirketine ayrıca iletilir.`,
  );
});

test('a photo’s hash is listed after the photos', async () => {
  const photo = await samplePhoto();

  expect(pdfText(await pdfWithFile(photo, 'photo'))).toMatch(
    new RegExp(`Fotoğraflar .* özetleri Fotoğraf 1 · Sürücü A ${photo.declaration.sha256}`),
  );
});

test('a photo is printed with its time and place', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  const takenAt = report.scene.occurredAt;
  const photo = await samplePhoto({ takenAt, coordinates: { lat: 41.5, lng: 28.25 } });
  await uploadMedia(driverB, report, photo);

  const pdf = await downloadPdf(driverA, report);

  expect(pdfImages(pdf)).toHaveLength(1);
  expect(pdfText(pdf)).toContain(`Sürücü B ${formatInstant(takenAt)} · GPS 41.50000, 28.25000`);
});

test('a photo from the gallery is given no time or place', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await uploadMedia(driverA, report, await samplePhoto());

  expect(pdfText(await downloadPdf(driverA, report))).toContain(
    'Çekim zamanı bilinmiyor · Konum bilinmiyor',
  );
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

  expect(text).toContain('Video, sürücü B tutanağı onayladıktan sonra ulaşmıştır.');
});

test('a video that came in time is listed by its hash, with no such note', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  const video = await sampleVideo();
  await driverA.confirm(await uploadMedia(driverA, report, video));

  const text = pdfText(await downloadPdf(driverA, report));

  expect(text).toContain(video.declaration.sha256);
  expect(text).not.toContain('onayladıktan sonra');
});
