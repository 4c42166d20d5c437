import { accountOf } from '@tutanak/test/sample-accounts';
import { expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { doubtsAbout } from './doubts.ts';

/** B ran into A at half past one on the night of 5 January, Istanbul time. */
function doubtsWith(a, b = {}) {
  const scene = { occurredAt: '2027-01-04T22:30:00.000Z', layout: 'straight' };
  const parties = [
    { role: 'A', section: { ...BLANK_SECTION, ...accountOf('rear_end', 'second'), ...a } },
    { role: 'B', section: { ...BLANK_SECTION, ...accountOf('rear_end', 'first'), ...b } },
  ];
  return doubtsAbout({ scene, parties });
}

test('sections that are still empty raise no doubt', () => {
  expect(doubtsWith(BLANK_SECTION, BLANK_SECTION)).toEqual([]);
});

test('a policy and a licence that start on the day of the accident raise no doubt', () => {
  expect(doubtsWith({ policyStart: '2027-01-05', licenceDate: '2027-01-05' })).toEqual([]);
});

test('a corner counts as inside either zone that meets there', () => {
  expect(doubtsWith({ damageZones: ['left'], impactPoint: 'rear_left' })).toEqual([]);
});

test.each([
  ['policy_not_covering', { policyEnd: '2027-01-04' }],
  ['licence_after_accident', { licenceDate: '2027-01-06' }],
  ['impact_outside_damage', { damageZones: ['roof'] }],
])('%s names the driver whose section it is in', (kind, change) => {
  expect(doubtsWith({}, change)).toEqual([{ kind, role: 'B' }]);
});

test.each([
  ['same_plate', { plate: '34DNM101' }],
  ['each_hit_rear', { circumstances: ['hit_rear'] }],
  ['each_from_right', { circumstances: ['from_right'] }],
  ['neither_moving', { circumstances: ['waiting_in_traffic'] }],
  ['same_car', accountOf('lane_change', 'second')],
])('%s arises when both drivers say the same', (kind, change) => {
  expect(doubtsWith(change, change)).toEqual([{ kind, role: null }]);
});

test('two drivers may both say green', () => {
  const onGreen = (car) => ({ ...accountOf('junction', car, 'green_light'), car: null });

  expect(doubtsWith(onGreen('first'), onGreen('second'))).toEqual([]);
});

test('hitting a rear that the other driver says was not touched is a doubt', () => {
  expect(doubtsWith({ damageZones: ['front'], impactPoint: 'front' })).toEqual([
    { kind: 'rear_not_touched', role: null },
  ]);
});

test('two different pictures of one accident are a doubt', () => {
  expect(doubtsWith({}, accountOf('lane_change', 'first'))).toEqual([
    { kind: 'different_pictures', role: null },
  ]);
});

test('cars that do not meet on the sketch are a doubt', () => {
  expect(doubtsWith({ car: { layout: 'straight', x: 126, y: 40, heading: 0 } })).toEqual([
    { kind: 'impacts_apart', role: null },
  ]);
});
