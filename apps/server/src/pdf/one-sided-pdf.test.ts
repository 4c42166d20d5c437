import { samplePhoto, uploadMedia } from '@tutanak/test/media';
import { downloadPdf, pdfImages, pdfPages, pdfText } from '@tutanak/test/pdf';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, draftReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

function oneSided(driver, report) {
  return downloadPdf(driver, report, 'pdf/one-sided');
}

test('every page is marked as one-sided, even after submission', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  const pages = pdfPages(await oneSided(driverA, report));

  expect(pages).toEqual(Array(2).fill(expect.stringContaining('Diğer sürücünün onayını içermez')));
});

test('it holds the reader’s account and nothing of the other driver’s', async ({ world }) => {
  const { driverB, report } = await completedReport(world);

  const text = pdfText(await oneSided(driverB, report));

  expect(text).toContain(SECTION_B.statement);
  for (const ofA of ['Ayşe', '34 DNM 101', SECTION_A.policyNo, SECTION_A.statement]) {
    expect(text).not.toContain(ofA);
  }
});

test('it holds only the reader’s own photos', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await uploadMedia(driverA, report, await samplePhoto({ width: 320, height: 160 }));
  await uploadMedia(driverB, report, await samplePhoto({ width: 160, height: 320 }));

  expect(pdfImages(await oneSided(driverA, report))).toEqual([{ width: 320, height: 160 }]);
});

test('it gives the plate of the driver who drove off', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  await driverA.saveParty(report, { otherPlate: '06 orn 2??' });

  expect(pdfText(await oneSided(driverA, report))).toContain('06 ORN 2??');
});

test('the other driver’s withdrawal does not take it away', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await driverA.withdraw(report);

  const [own] = await driverB.list();
  expect(pdfText(await oneSided(driverB, own))).toContain(SECTION_B.statement);
});
