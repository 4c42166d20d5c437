import { expect, test } from 'vitest';
import { coverOfVehicle, whoPays } from './who-pays.ts';

test.for([
  [0, 'has', 'other_insurer'],
  [0, 'none', 'other_insurer'],
  [0, 'unknown', 'other_insurer'],
  [50, 'has', 'half_and_kasko'],
  [50, 'none', 'half_and_you'],
  [50, 'unknown', 'half_and_kasko_if_any'],
  [100, 'has', 'kasko'],
  [100, 'none', 'you'],
  [100, 'unknown', 'kasko_if_any'],
])('with a share of %s and kasko "%s", the payer is %s', ([share, kasko, payer]) => {
  expect(whoPays(100 - share, kasko)).toBe(payer);
});

const traffic = {
  branch: 'traffic',
  vehicle: { plate: '34DNM101' },
  startDate: '2026-06-01',
  endDate: '2027-06-01',
};
const kasko = { ...traffic, branch: 'comprehensive' };

test.for([
  ['both policies', { policies: [traffic, kasko] }, 'has'],
  ['only a traffic policy', { policies: [traffic] }, 'none'],
  ['a kasko that had ended', { policies: [traffic, { ...kasko, endDate: '2027-01-07' }] }, 'none'],
  ['a kasko bought since', { policies: [traffic, { ...kasko, startDate: '2027-01-09' }] }, 'none'],
  [
    'a kasko on another car only',
    { policies: [{ ...kasko, vehicle: { plate: '06ORN202' } }] },
    'unknown',
  ],
  ['a list that lacks a policy', { policies: [traffic], incomplete: true }, 'unknown'],
  ['no list', undefined, 'unknown'],
])('with %s, what is known of the car’s kasko', ([, list, known]) => {
  expect(coverOfVehicle(list, '34DNM101', '2027-01-08').kasko).toBe(known);
});
