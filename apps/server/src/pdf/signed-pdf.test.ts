import { fingerprintOf } from '@tutanak/domain';
import { samplePhoto, uploadMedia } from '@tutanak/test/media';
import { downloadPdf, pdfImages, pdfPages, pdfStrokeLengths, pdfText } from '@tutanak/test/pdf';
import { sampleSignature, sampleSignedVersion } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, draftReport, signedAheadOf, signedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const photo = await samplePhoto();

function signed(driver, report) {
  return downloadPdf(driver, report, 'pdf/signed');
}

test('every page says that driver B’s identity was not verified', async ({ world }) => {
  const { driverA, report } = await signedReport(world);

  const pages = pdfPages(await signed(driverA, report));

  const mark = 'Yüz yüze imzalandı; sürücü B’nin kimliği doğrulanmadı';
  expect(pages).toEqual(Array(2).fill(expect.stringContaining(mark)));
});

test('a name that A did not sign in with is not called verified', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const version = sampleSignedVersion(report);
  version.content.parties[0].fullName = 'Ayşe Eskisoyad';
  await driverA.sign(report, { ...version, fingerprint: fingerprintOf(version.content) });

  expect(pdfText(await signed(driverA, report))).not.toContain('girişiyle doğrulandı');
});

test('both signatures are drawn', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const zigzag = (length) => [Array.from({ length }, (_, step) => [step * 2, (step % 2) * 200])];
  const signatures = { A: zigzag(211), B: zigzag(257) };
  await driverA.sign(report, { ...sampleSignedVersion(report), signatures });

  const strokes = pdfStrokeLengths(await signed(driverA, report), 2);

  expect(strokes).toEqual(expect.arrayContaining([210, 256]));
});

test('it carries the fingerprint that was signed', async ({ world }) => {
  const { driverA, report, signedVersion } = await signedReport(world);

  const text = pdfText(await signed(driverA, report));

  expect(text.replaceAll(' ', '')).toContain(signedVersion.fingerprint);
});

test('a typed signature is printed as such', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const signatures = { A: sampleSignature(3), B: { typedName: 'Burak Örnek' } };

  await driverA.sign(report, { ...sampleSignedVersion(report), signatures });

  expect(pdfText(await downloadPdf(driverA, report))).toContain(
    'Burak Örnek Adını yazarak imzaladı',
  );
});

test('a report that nobody signed has none', async ({ world }) => {
  const { driverA, report } = await completedReport(world);

  await expect(signed(driverA, report)).rejects.toMatchObject({ status: 404 });
});

test('a photo that has not arrived is listed by its hash as on its way', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);

  const text = pdfText(await signed(driverA, report));

  expect(text).toContain(photo.declaration.sha256);
  expect(text).toContain('henüz yüklenmedi');
});

test('a signed photo is shown once it arrives', async ({ world }) => {
  const { driverA, report } = await signedAheadOf(world, photo);
  await uploadMedia(driverA, report, photo);

  expect(pdfImages(await signed(driverA, report))).toHaveLength(1);
});

test('a visitor’s report has English beside the Turkish', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  await driverA.sign(report, { ...sampleSignedVersion(report), guestIdKind: 'passport' });

  expect(pdfText(await downloadPdf(driverA, report))).toContain('Kaza krokisi Sketch');
});
