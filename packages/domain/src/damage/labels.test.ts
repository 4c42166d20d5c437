import { expect, test } from 'vitest';
import { amountLabel, eventLabel, summaryFacts } from './labels.ts';

function factsOf(amounts) {
  const events = amounts.map((amountKurus) => ({ date: '2024-01-01', type: 'hail', amountKurus }));
  const result = { events, replacedParts: [], insuranceHistory: [] };
  return summaryFacts({ result, queriedAt: '2024-06-01T09:00:00.000Z' }, 'en');
}

test('the total adds the known amounts, and says how many are not in it', () => {
  const { headline, details } = factsOf([100_050, null, 200_000]);

  expect(headline).toContainEqual({ label: 'Known total', value: '3.000,50\u00a0₺' });
  expect(details).toContainEqual({ label: 'With no amount (not in the total)', value: '1' });
});

test('with no known amount the total is not zero', () => {
  expect(factsOf([null]).headline).toContainEqual({
    label: 'Known total',
    value: 'Amount not reported',
  });
});

test.each([null, 0])('an amount of %s reads as not reported', (amountKurus) => {
  expect(amountLabel(amountKurus, 'en')).toBe('Amount not reported');
});

test.each([
  ['ÇARPIŞMA', 'en', 'Collision'],
  ['glass_breakage', 'tr', 'Cam kırılması'],
  ['ERP-Carpma', 'en', 'Collision'],
  ['KTT-Carpisma', 'en', 'Collision'],
  ['Park Halinde Çarpılma', 'en', 'Collision'],
  ['Arac Cam Kirilmasi', 'en', 'Glass breakage'],
  ['SelSuBaskını', 'en', 'Flood'],
])('the event type %s reads in %s as %s', (type, language, label) => {
  expect(eventLabel(type, language)).toBe(label);
});

test('an event type that we have no word for keeps the insurer’s', () => {
  expect(eventLabel('falling_object', 'en')).toBe('Falling object');
});

test.each(['Deprem', 'Çarpma sonucu yanma', 'Çarpışma dışı hasar', 'Çamurluk hasarı'])(
  '"%s" is no one kind of event, and is shown as it came',
  (type) => {
    expect(eventLabel(type, 'en')).toBe(type);
  },
);
