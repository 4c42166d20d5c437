import { downloadPdf, overlappingWords, pdfPages, pdfText } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import { LONG_NAME, worstCaseReport } from '@tutanak/test/worst-case';
import { expect } from 'vitest';

async function worstCasePdf(world, filler?: string) {
  const { driverA, report } = await worstCaseReport(world, filler);
  return downloadPdf(driverA, report);
}

test.for([
  ['prose', undefined],
  ['one endless word', 'W'],
  ['emoji', '🚗'],
])('no words overlap when every box is full of %s', async ([, filler], { world }) => {
  expect(overlappingWords(await worstCasePdf(world, filler))).toEqual([]);
});

test('two statements of the greatest length are printed to their last word', async ({ world }) => {
  expect(pdfText(await worstCasePdf(world))).toMatch(/SONA.*SONB/);
});

test('six witnesses do not push the drivers off the first page', async ({ world }) => {
  const [first] = pdfPages(await worstCasePdf(world));

  expect(first).toContain(LONG_NAME);
  expect(first).toContain('Number of boxes ticked');
});

test('witnesses who do not fit on the first page are all listed later', async ({ world }) => {
  expect(pdfText(await worstCasePdf(world)).match(/Named by [AB]/g)).toHaveLength(6);
});

test('a statement of many short lines runs on over pages', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await driverA.saveParty(report, { statement: 'satır\n'.repeat(160) });

  const text = pdfText(await downloadPdf(driverA, report));

  expect(text.match(/satır/g)).toHaveLength(160);
});
