import { formatInstant, HOUR, insurerRefOf } from '@tutanak/domain';
import { downloadPdf, pdfPages, pdfText } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  confirmedReport,
  draftReport,
  rejectedReport,
  signedReport,
  submittedReport,
} from '@tutanak/test/stages';
import { expect } from 'vitest';
import { IDENTITIES } from '../../../../dev/identities.ts';

async function textOf({ driverA, report }) {
  return pdfText(await downloadPdf(driverA, report));
}

async function textWith(world, section) {
  const stage = await draftReport(world);
  await stage.driverA.saveParty(stage.report, section);
  return textOf(stage);
}

test('the optional boxes of the paper form are printed', async ({ world }) => {
  const boxes = {
    licencePlace: 'Üsküdar',
    email: 'ayse@example.com',
    address: 'Lale Sokak 5',
    chassisNo: 'WVWZZZ1KZAW000001',
    vehicleUse: 'Hususi',
    policyholder: 'Deneme Kiralama',
    agencyNo: '55501',
    plateCountry: 'Almanya',
    greenCardNo: 'D/123/456',
    speedKmh: '287',
    brakeMarkMetres: '193',
  };
  const witness = { name: 'Cem Tanık', phone: '0532 000', address: 'Köşedeki büfe' };

  const text = await textWith(world, { ...boxes, foreignPlate: true, witnesses: [witness] });

  for (const value of [...Object.values(boxes), ...Object.values(witness)]) {
    expect(text).toContain(value);
  }
});

test('identity numbers appear only masked', async ({ world }) => {
  const stage = await submittedReport(world);

  const text = await textOf(stage);

  for (const { maskedId } of stage.report.parties) expect(text).toContain(maskedId);
  expect(text).not.toContain(IDENTITIES.ayse.nationalId);
  expect(text).not.toContain(IDENTITIES.burak.nationalId);
});

test('each driver’s confirmation has its own time', async ({ world }) => {
  const stage = await completedReport(world);
  await stage.driverA.confirm(stage.report);
  world.passTime(HOUR);
  const { parties } = await stage.driverB.confirm(stage.report);

  const text = await textOf(stage);

  for (const { fullName, confirmedAt } of parties) {
    expect(text).toContain(`${fullName} Onay zamanı ${formatInstant(confirmedAt)}`);
  }
});

test('a driver who has not signed in is not called verified', async ({ world }) => {
  expect(await textOf(await signedReport(world))).toContain('Doğrulanmadı');
});

test('every page says that it is not the official form', async ({ world }) => {
  const { driverA, report } = await submittedReport(world);

  const pages = pdfPages(await downloadPdf(driverA, report));

  expect(pages).toEqual(Array(2).fill(expect.stringContaining('resmî form değildir')));
});

test('a report is marked on every page until it is submitted', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);

  const pages = pdfPages(await downloadPdf(driverA, report));

  expect(pages).toEqual(
    Array(2).fill(expect.stringContaining('TASLAK: sigorta şirketine gönderilmedi')),
  );
});

test('a submitted report has the insurer’s reference in place of the mark', async ({ world }) => {
  const stage = await submittedReport(world);

  const text = await textOf(stage);

  expect(text).toContain(insurerRefOf(stage.report));
  expect(text).not.toContain('gönderilmedi');
});

test('a withdrawn report says so, and by whom', async ({ world }) => {
  const stage = await completedReport(world);
  await stage.driverA.withdraw(stage.report);

  const text = await textOf(stage);

  expect(text).toContain('GERİ ÇEKİLDİ');
  expect(text).toContain('sürücü A tarafından geri çekilmiştir');
});

test('a rejected report gives the insurer’s reason', async ({ world }) => {
  expect(await textOf(await rejectedReport(world))).toContain('Poliçe numarası hatalı.');
});

test('a correction names the report that it corrects', async ({ world }) => {
  const { driverA, report } = await rejectedReport(world);

  const text = await textOf({ driverA, report: await driverA.correct(report) });

  expect(text).toContain(`${report.id} numaralı tutanağı düzeltir`);
});
