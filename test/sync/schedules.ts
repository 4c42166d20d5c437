import { ROLES, type MediaKind, type Role } from '@tutanak/domain';
import * as fc from 'fast-check';
import { MISHAPS, type Fate } from './bad-signal.ts';

/** A method of `SimulatedDriver`, and its argument. */
type Action =
  | { kind: 'writeStatement' | 'writeAddress'; role: Role; argument: string }
  | { kind: 'shoot'; role: Role; argument: MediaKind }
  | { kind: 'deleteFile' | 'dropAwaitedFile' | 'offerFileAgain'; role: Role; argument: number }
  | { kind: 'confirm' | 'submit'; role: Role };

export type Step =
  | Action
  | { kind: 'badSignal'; role: Role; fates: Fate[] }
  | { kind: 'stragglersArrive' | 'appKilled'; role: Role }
  | { kind: 'hourPasses' | 'goodSignal' };

const role = fc.constantFrom(...ROLES);
// Few enough that a driver often goes back to an earlier one.
const text = fc.constantFrom('bir', 'iki', 'üç', 'dört', 'beş');
const choice = fc.nat(9);
const fate = fc.oneof(fc.constant('answered'), fc.constantFrom(...MISHAPS));

function step(kind: Step['kind'], fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
}

function weighted(...choices: [number, fc.Arbitrary<Step>][]) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const action = weighted(
  [8, step('writeStatement', { role, argument: text })],
  [3, step('writeAddress', { role: fc.constant('A'), argument: text })],
  [4, step('shoot', { role, argument: fc.constant('photo') })],
  [2, step('shoot', { role, argument: fc.constant('video') })],
  [2, step('deleteFile', { role, argument: choice })],
  [2, step('dropAwaitedFile', { role, argument: choice })],
  [2, step('offerFileAgain', { role, argument: choice })],
  [2, step('confirm', { role })],
  [1, step('submit', { role })],
);

const trouble = weighted(
  [14, step('badSignal', { role, fates: fc.array(fate, { minLength: 1, maxLength: 5 }) })],
  [2, step('stragglersArrive', { role })],
  [2, step('appKilled', { role })],
  [1, step('hourPasses')],
);

function upTo(maxLength: number) {
  return fc.array(weighted([2, action], [3, trouble]), { maxLength, size: 'max' });
}

const goodSignal = step('goodSignal');

/** Chance alone would seldom get as far as Submit, so the way there is laid out between its steps. */
export const schedules: fc.Arbitrary<Step[]> = fc
  .tuple(
    upTo(20),
    goodSignal,
    step('writeStatement', { role: fc.constant('B'), argument: text }),
    upTo(40),
    goodSignal,
    upTo(2),
    step('confirm', { role: fc.constant('A') }),
    step('confirm', { role: fc.constant('B') }),
    upTo(4),
    goodSignal,
    step('submit', { role }),
    upTo(15),
  )
  .map((parts) => parts.flat());
