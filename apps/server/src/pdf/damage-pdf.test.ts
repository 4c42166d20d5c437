import { overlappingWords, pdfText } from '@tutanak/test/pdf';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { USED_CARS } from '../../../../dev/insurer/damage-records.ts';

async function pdfOf(world, plate, language = 'tr') {
  const buyer = await world.signIn('ayse');
  const { id } = await buyer.queryPlate(plate);
  return buyer.download(`/v1/damage-queries/${id}/pdf?language=${language}`);
}

test('the PDF holds the vehicle, its events, parts and gaps in cover', async ({ world }) => {
  const text = pdfText(await pdfOf(world, USED_CARS.repaired.plate));

  for (const fact of [
    '34 ABC 12',
    '2019 Volkswagen Golf',
    '61.250,50',
    'Tutar bildirilmemiş',
    'Sol ön çamurluk',
    'Sol far',
  ]) {
    expect(text).toContain(fact);
  }
  expect(text).toMatch(/\d{4} Kasko yok/);
});

test('the buyer’s note stays out of the PDF', async ({ world }) => {
  const buyer = await world.signIn('ayse');
  const path = `/v1/damage-queries/${(await buyer.saveQuery()).id}`;
  await buyer.call('PUT', `${path}/note`, { note: 'Pazarlık payı var' });

  expect(pdfText(await buyer.download(`${path}/pdf`))).not.toContain('Pazarlık');
});

test('heavy damage stands above the events, in the language asked for', async ({ world }) => {
  const text = pdfText(await pdfOf(world, USED_CARS.wrecked.plate, 'en'));

  expect(text).toMatch(/Heavy damage on record.*Damage events/);
});

test('a record of several pages is printed whole, with nothing overlapping', async ({ world }) => {
  const names = Array.from(
    { length: 80 },
    (_, index) => `${'Uzun parça adı '.repeat(12)}#${index}`,
  );
  world.services.insurer.fetchDamage = async () => ({
    events: names.slice(0, 20).map((type) => ({ date: '2024-01-01', type, amountKurus: 100 })),
    replacedParts: names,
    insuranceHistory: [],
  });

  const pdf = await pdfOf(world, USED_CARS.repaired.plate);

  expect(pdfText(pdf).match(/#\d+/g)).toHaveLength(100);
  expect(overlappingWords(pdf)).toEqual([]);
});
