import { expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { asVehicleKind, ownMarks, redraft } from './redraft.ts';

function tell(section, id, car, answer = 'unsure', mirrored = false) {
  return { ...section, ...redraft(section, { choice: { id, car, mirrored }, answer }) };
}

const mark = (section, change) => ({ ...section, ...ownMarks(section, change) });

const BEHIND = tell(BLANK_SECTION, 'rear_end', 'first', 'braked_hard');

test('the front car of a rear-end gets no tick that its driver did not give', () => {
  expect(tell(BLANK_SECTION, 'rear_end', 'second').circumstances).toEqual([]);
});

test('a vehicle that rolled back is not ticked as reversing', () => {
  expect(tell(BLANK_SECTION, 'reversing', 'first', 'rolled_back').circumstances).toEqual([
    'rolled_back',
  ]);
});

test.each([
  [
    { circumstances: ['braked_hard', 'hit_rear', 'signalling'] },
    { circumstances: ['slowing', 'signalling'] },
  ],
  [{ circumstances: ['hit_rear'] }, { circumstances: ['slowing'] }],
  [{ damageZones: ['front', 'roof'] }, { damageZones: ['rear', 'roof'], impactPoint: 'rear' }],
  [{ impactPoint: 'left' }, { damageZones: ['rear'], impactPoint: 'left' }],
])('after the edit %o, a change of car replaces only what was drafted', (edit, expected) => {
  expect(tell(mark(BEHIND, edit), 'rear_end', 'second', 'slowing')).toMatchObject(expected);
});

test('a change of side moves the drafted damage and keeps the driver’s own', () => {
  const right = mark(tell(BLANK_SECTION, 'lane_change', 'first'), {
    damageZones: ['front', 'right', 'roof'],
  });

  expect(tell(right, 'lane_change', 'first', 'unsure', true).damageZones).toEqual([
    'front',
    'left',
    'roof',
  ]);
});

test('a tick of the driver’s own outlasts a picture that has it too', () => {
  const own = mark(BLANK_SECTION, { circumstances: ['hit_rear'] });

  expect(tell(tell(own, 'rear_end', 'first'), 'rear_end', 'second').circumstances).toEqual([
    'hit_rear',
  ]);
});

test('a drafted tick that was removed and ticked again is the driver’s own', () => {
  const again = mark(mark(BEHIND, { circumstances: [] }), { circumstances: ['braked_hard'] });

  expect(tell(again, 'rear_end', 'second').circumstances).toEqual(['braked_hard']);
});

test('another answer replaces the first', () => {
  expect(tell(BEHIND, 'rear_end', 'first', 'slowing').circumstances).toEqual([
    'slowing',
    'hit_rear',
  ]);
});

test('another answer does not bring back a tick that was removed', () => {
  const removed = mark(BEHIND, { circumstances: ['braked_hard'] });

  expect(tell(removed, 'rear_end', 'first', 'slowing').circumstances).toEqual(['slowing']);
});

test('another answer leaves a moved car alone', () => {
  const car = { ...BEHIND.car, x: 120 };

  expect(tell({ ...BEHIND, car }, 'rear_end', 'first', 'slowing').car).toEqual(car);
});

test('"Something else" takes the whole draft away', () => {
  expect(BLANK_SECTION).toMatchObject(redraft(BEHIND, null));
});

test('a car that turns out to be a lorry stands where the picture would have put a lorry', () => {
  const lorry = tell({ ...BLANK_SECTION, vehicleKind: 'lorry' }, 'rear_end', 'first');

  expect(asVehicleKind(BEHIND, 'lorry').car).toEqual(lorry.car);
  expect(lorry.car.y).toBeGreaterThan(BEHIND.car.y);
});

test('a car that turns out to be a motorcycle loses the damage to its roof', () => {
  const dented = mark(BEHIND, { damageZones: ['front', 'roof'], impactPoint: 'roof' });

  expect(asVehicleKind(dented, 'motorcycle')).toMatchObject({
    damageZones: ['front'],
    impactPoint: 'front',
  });
});
