import { HOUR, may, ROLES } from '@tutanak/domain';
import type { InsurerPeer } from '@tutanak/test/insurer-peer';
import type { World } from '@tutanak/test/world';
import { PartingSimulation } from './parting-simulation.ts';
import type { Step } from './schedules.ts';
import { Simulation } from './simulation.ts';

/** Takes two new drivers through the schedule and on to the insurer. */
export async function runSchedule(world: World, insurer: InsurerPeer, schedule: Step[]) {
  const simulation = await Simulation.open(world, world.addIdentity(), world.addIdentity());
  await follow(schedule, simulation, world);

  await simulation.agreeAndSubmit();
  await world.runDueWork();
  await simulation.checkDelivered(insurer);
  return findingsOf(simulation);
}

/** The same for drivers who may end with one report, with two or with none. */
export async function runPartingSchedule(world: World, insurer: InsurerPeer, schedule: Step[]) {
  const { phones } = await Simulation.open(world, world.addIdentity(), world.addIdentity());
  const simulation = new PartingSimulation(phones);
  await follow(schedule, simulation, world);

  await world.runDueWork();
  await simulation.checkDelivered(insurer);
  return findingsOf(simulation);
}

function findingsOf({ losses, phones }: Simulation | PartingSimulation) {
  return { losses: [...losses], signedOut: phones.filter((phone) => phone.isSignedOut).length };
}

async function follow(schedule: Step[], simulation: Simulation | PartingSimulation, world: World) {
  let backup: string;
  for (const step of schedule) {
    if (step.kind === 'backUp') backup = await world.backUp();
    else if (step.kind === 'restore') await simulation.restore(world, backup);
    else await take(step, simulation, world);
    await simulation.checkInvariants?.();
  }

  await simulation.settle();
  for (const { signal } of simulation.phones) await signal.deliverLateRequests();
  await simulation.settle();
}

function take(step: Step, simulation: Simulation | PartingSimulation, world: World) {
  const phone = simulation.phones[ROLES.indexOf(step.role)];
  const other = simulation.phones.find((each) => each !== phone);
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
    case 'startOwn':
      return phone.start();
    case 'scanOther':
      return other.canAct && may(other.shown, 'invite') && phone.scan(other.shown);
    default:
      return phone.canAct && phone[step.kind](step.argument);
  }
}
