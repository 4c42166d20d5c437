import { HOUR, ROLES, type MediaKind, type Role } from '@tutanak/domain';
import type { InsurerPeer } from '@tutanak/test/insurer-peer';
import type { World } from '@tutanak/test/world';
import * as fc from 'fast-check';
import { FAILED_OUTCOMES, type RequestOutcome } from '../support/bad-signal.ts';
import { Simulation } from './simulation.ts';

/** A method of `SimulatedPhone`, and its argument. */
type Action =
  | { kind: 'writeStatement' | 'writeAddress'; role: Role; argument: string }
  | { kind: 'shoot'; role: Role; argument: MediaKind }
  | { kind: 'deleteFile' | 'dropAwaitedFile' | 'offerFileAgain'; role: Role; argument: number }
  | { kind: 'confirm' | 'submit'; role: Role };

export type Step =
  | Action
  | { kind: 'badSignal'; role: Role; outcomes: RequestOutcome[] }
  | { kind: 'lateRequestsArrive' | 'appKilled'; role: Role }
  | { kind: 'hourPasses' | 'goodSignal' };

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
  [1, step('submit')],
  [50, step('badSignal', { outcomes: fc.array(outcome, { minLength: 1, maxLength: 3 }) })],
  [5, step('lateRequestsArrive')],
  [4, step('appKilled')],
  [1, step('hourPasses')],
);

/** Steps come in bursts on one phone, or a driver would seldom act while a reply is on its way. */
const burst = fc
  .tuple(role, fc.array(anyStep, { minLength: 1, maxLength: 10 }))
  .map(([role, steps]) => steps.map((each) => ({ role, ...each })));

function bursts(minLength: number, maxLength: number) {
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

/** Takes two new drivers through the schedule and on to the insurer. */
export async function runSchedule(world: World, insurer: InsurerPeer, schedule: Step[]) {
  const simulation = await Simulation.open(world, world.addIdentity(), world.addIdentity());
  for (const step of schedule) {
    await take(step, simulation, world);
    await simulation.checkInvariants();
  }

  await simulation.settle();
  for (const { signal } of simulation.phones) await signal.deliverLateRequests();
  await simulation.settle();
  await simulation.agreeAndSubmit();
  await world.runDueWork();
  await simulation.checkDelivered(insurer);
  return {
    losses: [...simulation.losses],
    signedOut: simulation.phones.filter((phone) => phone.isSignedOut).length,
  };
}

function take(step: Step, simulation: Simulation, world: World) {
  const phone = simulation.phones[ROLES.indexOf(step.role)];
  switch (step.kind) {
    case 'goodSignal':
      return simulation.settle();
    case 'badSignal':
      return phone.syncOverBadSignal(step.outcomes);
    case 'lateRequestsArrive':
      return phone.signal.deliverLateRequests();
    case 'appKilled':
      return phone.killAndRelaunch();
    case 'hourPasses':
      return world.passTime(HOUR);
    default:
      return phone.canAct && phone[step.kind](step.argument);
  }
}
