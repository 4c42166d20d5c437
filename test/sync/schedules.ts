import { ROLES, type MediaKind, type Role } from '@tutanak/domain';
import * as fc from 'fast-check';
import { FAILED_OUTCOMES, type RequestOutcome } from '../support/bad-signal.ts';

/** A method of `SimulatedPhone`, and its argument. */
type Action =
  | { kind: 'writeStatement' | 'writeAddress'; role: Role; argument: string }
  | { kind: 'shoot'; role: Role; argument: MediaKind }
  | { kind: 'deleteFile' | 'dropAwaitedFile' | 'offerFileAgain'; role: Role; argument: number }
  | {
      kind:
        | 'confirm'
        | 'submit'
        | 'goOnWithoutFiles'
        | 'withdraw'
        | 'separate'
        | 'bringAlong'
        | 'signOnOnePhone';
      role: Role;
    };

export type Step =
  | Action
  | { kind: 'badSignal'; role: Role; outcomes: RequestOutcome[] }
  | { kind: 'lateRequestsArrive' | 'appKilled' | 'startOwn' | 'scanOther'; role: Role }
  | { kind: 'hourPasses' | 'goodSignal' | 'backUp' | 'restore' };

const role = fc.constantFrom(...ROLES);
// Few enough that a driver often goes back to an earlier one.
const text = fc.constantFrom('bir', 'iki', 'üç', 'dört', 'beş');
const choice = fc.nat(9);
const outcome = fc.oneof(fc.constant('answered'), fc.constantFrom(...FAILED_OUTCOMES));

function step(kind: Step['kind'], fields = {}) {
  return fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });
}

function weighted(...choices: [number, fc.Arbitrary<Step>][]) {
  return fc.oneof(...choices.map(([weight, arbitrary]) => ({ weight, arbitrary })));
}

const anyStep = weighted(
  [16, step('writeStatement', { argument: text })],
  [4, step('writeAddress', { role: fc.constant('A'), argument: text })],
  [5, step('shoot', { argument: fc.constant('photo') })],
  [2, step('shoot', { argument: fc.constant('video') })],
  [3, step('deleteFile', { argument: choice })],
  [3, step('dropAwaitedFile', { argument: choice })],
  [3, step('offerFileAgain', { argument: choice })],
  [3, step('confirm')],
  [1, step('goOnWithoutFiles')],
  [1, step('submit')],
  [50, step('badSignal', { outcomes: fc.array(outcome, { minLength: 1, maxLength: 3 }) })],
  [5, step('lateRequestsArrive')],
  [4, step('appKilled')],
  [1, step('hourPasses')],
);

const partingStep = weighted(
  [70, anyStep],
  [8, step('scanOther')],
  [5, step('bringAlong')],
  [4, step('separate')],
  [3, step('startOwn')],
  [2, step('withdraw')],
  [2, step('signOnOnePhone')],
);

/** Steps come in bursts on one phone, or a driver would seldom act while a reply is on its way. */
function bursts(minLength: number, maxLength: number, oneStep = anyStep) {
  const burst = fc
    .tuple(role, fc.array(oneStep, { minLength: 1, maxLength: 10 }))
    .map(([role, steps]) => steps.map((each) => ({ role, ...each })));
  return fc.array(burst, { minLength, maxLength });
}

const goodSignal = step('goodSignal');

/** Chance alone would seldom get as far as Submit, so the way there is laid out between bursts. */
export const schedules: fc.Arbitrary<Step[]> = fc
  .tuple(
    bursts(0, 5),
    goodSignal,
    step('writeStatement', { role: fc.constant('B'), argument: text }),
    bursts(4, 10),
    goodSignal,
    bursts(0, 1),
    step('confirm', { role: fc.constant('A') }),
    step('confirm', { role: fc.constant('B') }),
    bursts(0, 1),
    goodSignal,
    step('submit', { role }),
    bursts(1, 4),
  )
  .map((parts) => parts.flat(2));

/** The server is backed up early on, and restored when the phones have got further. */
export const restoreSchedules: fc.Arbitrary<Step[]> = fc
  .tuple(schedules, fc.integer({ min: 0, max: 50 }), fc.integer({ min: 60, max: 100 }))
  .map(([steps, backUpAt, restoreAt]) => {
    const at = (percent: number) => Math.floor((steps.length * percent) / 100);
    const getAhead = [
      { kind: 'writeStatement', role: 'A', argument: 'yedekten sonra' },
      { kind: 'goodSignal' },
    ];
    return steps
      .toSpliced(at(restoreAt), 0, { kind: 'restore' })
      .toSpliced(at(backUpAt), 0, { kind: 'backUp' }, ...getAhead);
  });

/** The drivers also start reports of their own, join, bring work along, leave, withdraw and sign. */
export const partingSchedules: fc.Arbitrary<Step[]> = fc
  .array(fc.tuple(bursts(1, 4, partingStep), goodSignal), { minLength: 3, maxLength: 5 })
  .map((parts) => parts.flat(3));
