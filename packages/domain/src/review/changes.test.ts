import { expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { changesBetween } from './changes.ts';

const car = { layout: 'straight', x: 174, y: 100, heading: 0 };
const CONFIRMED = {
  scene: { addressText: 'Bağdat Caddesi', layout: 'straight' },
  parties: [
    { role: 'A', fullName: 'Ayşe Deneme', section: { ...BLANK_SECTION } },
    { role: 'B', fullName: 'Burak Örnek', section: { ...BLANK_SECTION, car } },
  ],
  media: [{ id: 'one', role: 'B', kind: 'photo' }],
};

function changesAfter(edit) {
  const edited = structuredClone(CONFIRMED);
  edit(edited);
  return changesBetween(CONFIRMED, edited);
}

test('an edited field is named with its driver', () => {
  expect(changesAfter(({ parties }) => (parties[1].section.speedKmh = '30'))).toEqual([
    { part: 'section', role: 'B', entry: 'speedKmh' },
  ]);
});

test('an edited address is a change of the scene, and of the street’s name on the sketch', () => {
  expect(changesAfter(({ scene }) => (scene.addressText = 'Moda Caddesi'))).toEqual([
    { part: 'scene', entry: 'addressText' },
    { part: 'sketch' },
  ]);
});

test('a moved car is a change of the sketch', () => {
  expect(changesAfter(({ parties }) => (parties[1].section.car.x = 126))).toEqual([
    { part: 'sketch' },
  ]);
});

test('a photo swapped for another shows, though the count is the same', () => {
  expect(changesAfter(({ media }) => (media[0].id = 'two'))).toEqual([
    { part: 'media', role: 'B', kind: 'photo', added: 1, removed: 1 },
  ]);
});

test('another person as driver B is one change', () => {
  const changes = changesAfter(({ parties }) => {
    parties[1].maskedId = '33*******30';
    parties[1].section.speedKmh = '30';
  });

  expect(changes).toEqual([{ part: 'driver', role: 'B' }]);
});

test('a name that a claim has corrected hides none of that driver’s edits', () => {
  const changes = changesAfter(({ parties }) => {
    parties[1].fullName = 'BURAK ÖRNEK';
    parties[1].section.speedKmh = '30';
  });

  expect(changes).toContainEqual({ part: 'section', role: 'B', entry: 'speedKmh' });
});
