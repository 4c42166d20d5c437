import { fingerprintOf, formatInstant, HOUR, partyOf } from '@tutanak/domain';
import { downloadPdf, pdfLinks } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { completedReport, confirmedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('the PDF links to a public page for its fingerprint', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  const [link] = pdfLinks(await downloadPdf(driverA, report));

  expect(link).toContain(fingerprintOf(report));
  expect(await world.http.get(link).text()).toContain('Confirmed by both drivers');
});

test('the page gives the time of the second confirmation', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  await driverA.confirm(report);
  world.passTime(HOUR);
  const { confirmedAt } = partyOf(await driverB.confirm(report), 'B');

  const page = await world.http.get(`/verify/${fingerprintOf(report)}`).text();

  expect(page).toContain(formatInstant(confirmedAt));
});

test('the page says nothing of the drivers or the accident', async ({ world }) => {
  const { report } = await confirmedReport(world);

  const page = await world.http.get(`/verify/${fingerprintOf(report)}`).text();

  for (const detail of ['Ayşe', 'Burak', 'DNM', 'Bağdat', 'Anadolu', report.id]) {
    expect(page).not.toContain(detail);
  }
});

test('a fingerprint typed in capitals and groups is found', async ({ world }) => {
  const { report } = await confirmedReport(world);
  const typed = fingerprintOf(report).toUpperCase().match(/.{8}/g).join(' ');

  expect((await world.http.get(`/verify/${typed}`)).status).toBe(200);
});

test('a fingerprint that only one driver confirmed is not found', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await driverA.confirm(report);

  expect((await world.http.get(`/verify/${fingerprintOf(report)}`)).status).toBe(404);
});

test('a PDF has no link before both have confirmed', async ({ world }) => {
  const { driverA, report } = await completedReport(world);
  await driverA.confirm(report);

  expect(pdfLinks(await downloadPdf(driverA, report))).toEqual([]);
});

test('a link that was cut short gets a page that says what to do', async ({ world }) => {
  const response = await world.http.get('/verify/1128644b');

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('scan the QR code again');
});

test.for([
  [
    'edited',
    (driver, report) => driver.saveParty(report, { statement: 'Başka.' }),
    'no longer stands',
  ],
  ['withdrawn', (driver, report) => driver.withdraw(report), 'was withdrawn'],
])('the page says so of a report that was since %s', async ([, change, words], { world }) => {
  const { driverA, report } = await confirmedReport(world);

  await change(driverA, report);

  expect(await world.http.get(`/verify/${fingerprintOf(report)}`).text()).toContain(words);
});
