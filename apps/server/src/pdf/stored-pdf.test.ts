import { mkdir, readdir, symlink } from 'node:fs/promises';
import { dirname } from 'node:path';
import { downloadPdf, pdfText } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { reportFolder } from '../report-store/files.ts';

test('both drivers get the very same file of a submitted report', async ({ world }) => {
  const { driverA, driverB, report } = await submittedReport(world);

  const first = await downloadPdf(driverA, report);

  // Two drawings would differ, in the creation time that each holds.
  expect(first.equals(await downloadPdf(driverB, report))).toBe(true);
});

test('it is drawn again when the verdict arrives', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);
  await downloadPdf(driverA, report);

  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });

  expect(pdfText(await downloadPdf(driverA, report))).toContain('A: %0 · B: %100');
});

test('only the latest PDF is kept', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  await downloadPdf(driverA, report);

  expect(await readdir(reportFolder(world.services, report.id))).toEqual([
    `version-${report.version}.pdf`,
  ]);
});

test('a PDF that cannot be stored still reaches the insurer', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);
  const folder = reportFolder(world.services, report.id);
  await mkdir(dirname(folder), { recursive: true });
  await symlink('nowhere', folder);

  await driverA.submit(report);
  await world.runDueWork();

  expect((await driverA.read(report)).state).toBe('submitted');
});

test('an open report’s PDF follows each edit', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await downloadPdf(driverA, report);

  await driverA.saveParty(report, { statement: 'Yeni beyanım.' });

  expect(pdfText(await downloadPdf(driverA, report))).toContain('Yeni beyanım.');
});

test('it is drawn again when the verdict is revised', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);
  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 100, B: 0 } });
  await downloadPdf(driverA, report);

  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });

  expect(pdfText(await downloadPdf(driverA, report))).toContain('A: %0 · B: %100');
});
