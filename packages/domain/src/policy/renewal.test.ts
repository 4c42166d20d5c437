import { afterEach, describe, expect, test, vi } from 'vitest';
import { dayInIstanbul } from '../time.ts';
import {
  daysLeft,
  policiesByBranch,
  policiesWithStatus,
  policyStatus,
  renewalOf,
} from './renewal.ts';

const vehicle = { plate: '16KLM45', chassisNo: 'NM435600006A45045' };
const traffic = { branch: 'traffic', startDate: '2026-03-31', endDate: '2027-03-31', vehicle };
const home = { ...traffic, branch: 'home', vehicle: null };
const nextYear = { startDate: '2027-03-31', endDate: '2028-03-31' };

afterEach(() => vi.unstubAllEnvs());

describe.each(['America/Los_Angeles', 'Europe/Berlin', 'Pacific/Auckland'])('in %s', (zone) => {
  // Berlin moves its clocks on 28 March, between these days and the policy's end.
  test.each([
    ['2027-03-10T23:59:59+03:00', 21],
    ['2027-03-11T00:00:00+03:00', 20],
    ['2027-03-31T23:59:59+03:00', 0],
    ['2027-04-01T00:00:00+03:00', -1],
  ])('at %s the days left are Istanbul’s: %i', (now, days) => {
    vi.stubEnv('TZ', zone);

    expect(daysLeft(traffic, dayInIstanbul(new Date(now)))).toBe(days);
  });
});

test.each([
  ['the day before it starts', 'upcoming', '2026-03-30'],
  ['with 31 days left', 'in_force', '2027-02-28'],
  ['with 30 days left', 'due_soon', '2027-03-01'],
  ['on its last day', 'due_soon', '2027-03-31'],
  ['the day after', 'lapsed', '2027-04-01'],
])('%s a policy is %s', (_when, status, today) => {
  expect(policyStatus(traffic, [traffic], today)).toBe(status);
});

const kasko = { ...traffic, ...nextYear, branch: 'comprehensive' };
const renewed = { ...traffic, ...nextYear };
const otherCar = { plate: '06ORN202', chassisNo: 'VF1RJA00X66020202' };

test.each([
  ['nothing follows it', '2027-04-15', 'lapsed', []],
  ['only kasko goes on', '2027-04-15', 'lapsed', [kasko]],
  ['only another car is insured', '2027-04-15', 'lapsed', [{ ...renewed, vehicle: otherCar }]],
  ['the next has not begun', '2027-04-15', 'lapsed', [{ ...renewed, startDate: '2027-04-16' }]],
  ['the next began late', '2027-04-15', 'expired', [{ ...renewed, startDate: '2027-04-15' }]],
  ['it was renewed', '2027-04-15', 'expired', [renewed]],
  [
    'its plate is on another car',
    '2027-04-15',
    'expired',
    [{ ...renewed, vehicle: { ...otherCar, plate: vehicle.plate } }],
  ],
  ['nothing has followed for 90 days', '2027-06-29', 'lapsed', []],
  ['nothing has followed for 91 days', '2027-06-30', 'expired', []],
  ['kasko shows that the car is not sold', '2027-12-01', 'lapsed', [kasko]],
])('when a traffic policy has ended and %s, on %s it is %s', (_when, today, status, others) => {
  expect(policyStatus(traffic, [traffic, ...others], today)).toBe(status);
});

test('kasko is not compulsory, so it expires without lapsing', () => {
  expect(policyStatus(kasko, [kasko], '2028-04-01')).toBe('expired');
});

test('of a car’s ended policies, only the last has lapsed', () => {
  expect(policiesWithStatus('lapsed', [traffic, renewed], '2028-04-15')).toEqual([renewed]);
});

test('a lapsed policy is listed first', () => {
  const inForce = { ...renewed, vehicle: otherCar };

  expect(policiesByBranch([inForce, traffic], '2027-04-15').flat()).toEqual([traffic, inForce]);
});

test('a policy that another takes over from is not due', () => {
  expect(
    policiesWithStatus('due_soon', [traffic, { ...traffic, ...nextYear }], '2027-03-11'),
  ).toEqual([]);
});

test('of the policies that are due, the first to end comes first', () => {
  const sooner = { ...home, endDate: '2027-03-15' };

  expect(policiesWithStatus('due_soon', [traffic, sooner], '2027-03-11')).toEqual([
    sooner,
    traffic,
  ]);
});

test.each([
  ['starts the day after', { startDate: '2027-04-01' }],
  ['starts early', { startDate: '2027-03-20' }],
  ['is for the same car under a new plate', { vehicle: { ...vehicle, plate: '34YNI01' } }],
  ['names the car by its plate alone', { vehicle: { ...vehicle, chassisNo: null } }],
])('a policy that %s is a renewal', (_how, change) => {
  const next = { ...traffic, ...nextYear, ...change };

  expect(renewalOf(traffic, [traffic, next])).toBe(next);
});

test.each([
  ['leaves a day uncovered', { startDate: '2027-04-02' }],
  ['is of another branch', { branch: 'comprehensive' }],
  ['is for another car', { vehicle: { ...vehicle, chassisNo: 'VF1RJA00X66020202' } }],
])('a policy that %s is no renewal', (_how, change) => {
  expect(renewalOf(traffic, [traffic, { ...traffic, ...nextYear, ...change }])).toBeUndefined();
});

test('policies are listed by branch, with the expired ones last', () => {
  const next = { ...traffic, ...nextYear };
  const expired = { ...traffic, endDate: '2026-03-31' };

  const listed = policiesByBranch([home, expired, next, traffic], '2027-03-11').flat();

  expect(listed).toEqual([traffic, next, expired, home]);
});

test('a home policy is renewed by one that starts as it ends', () => {
  const next = { ...home, ...nextYear };

  expect(renewalOf(home, [home, next])).toBe(next);
});

test('a second home’s policy does not renew the first', () => {
  const summerHouse = { ...home, startDate: '2026-07-01', endDate: '2027-07-01' };

  expect(renewalOf(home, [home, summerHouse])).toBeUndefined();
});

test('two home policies that end together stay due while only one is renewed', () => {
  const policies = [home, { ...home }, { ...home, ...nextYear }];

  expect(policiesWithStatus('due_soon', policies, '2027-03-11')).toHaveLength(2);
});
