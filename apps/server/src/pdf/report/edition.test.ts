import {
  draftedStatement,
  fingerprintOf,
  formatFingerprint,
  REPORT_WORDING,
} from '@tutanak/domain';
import {
  downloadPdf,
  overlappingWords,
  pdfPages,
  pdfText,
  pdfWords,
  samplePdf,
  samplePdfWith,
} from '@tutanak/test/pdf';
import { sampleParty, sampleScene, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { confirmedReport } from '@tutanak/test/stages';
import { FOREIGN_PROSE, LONG_NAME, worstCaseReport } from '@tutanak/test/worst-case';
import { describe, expect } from 'vitest';

describe('the first page', () => {
  test('gives province and district apart', async () => {
    expect(pdfPages(await samplePdf())[0]).toContain('İl İstanbul İlçe Kadıköy');
  });

  test('gives the road that was stated', async () => {
    const pdf = await samplePdf({ scene: { ...sampleScene(), road: 'one_way' } });

    expect(pdfPages(pdf)[0]).toContain(`Yol ${REPORT_WORDING.road.one_way.tr}`);
  });

  test('gives a driver’s name, plate and phone together', async () => {
    const [first] = pdfPages(await samplePdfWith({ phone: '0532 000 00 00' }));

    expect(first).toContain('Ayşe Deneme TR 34 DNM 101 Telefon 0532 000 00 00');
  });

  test('holds the sketch and both accounts, and leaves the paperwork to the second', async () => {
    const [first, second] = pdfPages(await samplePdf());

    for (const part of ['Kaza krokisi', SECTION_A.statement, SECTION_B.statement]) {
      expect(first).toContain(part);
    }
    expect(first).not.toContain(SECTION_A.licenceNo);
    expect(second).toContain(SECTION_A.licenceNo);
  });

  test('lists no fact that nobody ticked', async () => {
    const { overtaking, reversing } = REPORT_WORDING.circumstance;

    const [first] = pdfPages(await samplePdfWith({ circumstances: ['overtaking'] }));

    expect(first).toContain(overtaking.tr);
    expect(first).not.toContain(reversing.tr);
  });

  test.for([
    ['A', 'left'],
    ['B', 'right'],
  ])('puts what %s ticked on the %s', async ([ticker, side]) => {
    const parties = (['A', 'B'] as const).map((role) =>
      sampleParty(role, { section: { circumstances: role === ticker ? ['turning_left'] : [] } }),
    );

    const words = pdfWords(await samplePdf({ parties }));

    const middleOfPage = 297;
    const ticks = words.filter(({ text }) => text === 'dönüyordu');
    expect(ticks.map(({ left }) => (left < middleOfPage ? 'left' : 'right'))).toEqual([side]);
  });

  test('tells the app’s sentences from the driver’s own words', async () => {
    const section = { ...SECTION_A, scenarioAnswer: 'waiting_in_traffic' as const };

    const [first] = pdfPages(await samplePdfWith(section));

    expect(first).toContain(`uygulamanın yazdığı metin ${draftedStatement(section, 'tr')}`);
    expect(first).toContain(`kendi ifadesi ${section.statement}`);
  });

  test('does not call a statement in the first format the driver’s own words', async () => {
    const [first] = pdfPages(await samplePdf({ format: 1 }));

    expect(first).toContain(`Beyan metni ${SECTION_A.statement}`);
  });
});

describe('English', () => {
  test('is left out between two drivers who used Turkish', async () => {
    expect(pdfText(await samplePdf())).not.toMatch(/\b(the|of|not|driver|number|report)\b/i);
  });

  test.for([
    ['used English', { section: { language: 'en' } }],
    ['has a foreign plate', { section: { foreignPlate: true } }],
  ] as const)('stands beside the Turkish when a driver %s', async ([, change]) => {
    const pdf = await samplePdf({ parties: [sampleParty('A'), sampleParty('B', change)] });

    expect(pdfText(pdf)).toContain('Kaza krokisi Sketch');
  });
});

test('the fingerprint is on the last page alone', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);

  const pages = pdfPages(await downloadPdf(driverA, report));

  const fingerprint = formatFingerprint(fingerprintOf(report));
  expect(pages.map((page) => page.includes(fingerprint))).toEqual([false, true]);
});

describe('a statement of many short lines', () => {
  const statement = 'satır\n'.repeat(160);

  test('runs on over pages', async () => {
    expect(pdfText(await samplePdfWith({ statement })).match(/satır/g)).toHaveLength(160);
  });

  test('is headed on every page that it reaches', async () => {
    const pages = pdfPages(await samplePdfWith({ statement }));

    const pagesWith = (words) => pages.map((page) => page.includes(words));
    expect(pagesWith('Sürücü beyanları A Sürücü A')).toEqual(pagesWith('satır'));
  });
});

describe('with every box full', () => {
  const FILLERS = [
    ['prose', undefined],
    ['one endless word', 'W'],
    ['emoji', '🚗'],
    ...Object.entries(FOREIGN_PROSE),
  ];

  async function worstCasePdf(world, filler?: string) {
    const { driverA, report } = await worstCaseReport(world, filler);
    return downloadPdf(driverA, report);
  }

  test.for(FILLERS)('of %s, no words overlap', async ([, filler], { world }) => {
    expect(overlappingWords(await worstCasePdf(world, filler))).toEqual([]);
  });

  test.for(FILLERS)(
    'of %s, both statements keep their last word',
    async ([, filler], { world }) => {
      const text = pdfText(await worstCasePdf(world, filler));

      expect(text).toContain('SONA');
      expect(text).toContain('SONB');
    },
  );

  test('the drivers and the sketch stay on the first page', async ({ world }) => {
    const [first] = pdfPages(await worstCasePdf(world));

    expect(first).toContain(LONG_NAME);
    expect(first).toContain('Kaza krokisi');
  });

  test('all six witnesses are listed', async ({ world }) => {
    expect(pdfText(await worstCasePdf(world)).match(/Named by [AB]/g)).toHaveLength(6);
  });
});
