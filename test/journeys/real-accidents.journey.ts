import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { pdfText } from '@tutanak/test/pdf';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { BURAKS_CERTIFICATE, scanCertificate } from '../browser/one-phone-steps.ts';
import {
  answerSafetyQuestions,
  startReport,
  takeSuggestedPhotos,
} from '../browser/report-steps.ts';

test('a borrowed car and its policy fill in from a scan of its certificate', async ({
  newPhone,
}) => {
  const cem = await newPhone();
  await cem.signIn('Cem Poliçesiz');
  await cem.tap(t('home.newReport'));
  await answerSafetyQuestions(cem);
  await cem.tap(t('start.start'));
  await cem.tap(t('common.continue'));
  await cem.tap(t('otherDriver.thisPhone.title'));

  await scanCertificate(cem, BURAKS_CERTIFICATE);

  await cem.sees('06 ORN 202');
  await cem.sees(/Renault · Clio/);
  await cem.sees(/Sigorta · \d+/);
});

test('whoever hits a parked car gets a note for its owner and a record of their own', async ({
  newPhone,
}) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await startReport(ayse);
  await takeSuggestedPhotos(ayse);
  await ayse.tap(t('otherDriver.notHere.title'));
  await ayse.tap(t('alone.owner_absent.name'));

  await ayse.type(t('field.phone'), '5000000001');
  await ayse.sees(/Ayşe Deneme[^]*0500 000 00 01[^]*34 DNM 101/);
  await ayse.type(t('field.otherPlate'), '06 PRK 06');
  const download = ayse.page.waitForEvent('download');
  await ayse.tap(t('pdf.oneSided.share'));

  const pdf = await readFile(await (await download).path());
  expect(await pdfText(pdf)).toContain('06 PRK 06');
});
