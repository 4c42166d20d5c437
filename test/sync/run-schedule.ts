import { HOUR } from '@tutanak/domain';
import type { InsurerPeer } from '../support/insurer-peer.ts';
import type { World } from '../support/world.ts';
import { Roadside } from './roadside.ts';
import type { Step } from './schedules.ts';

/** Takes two new drivers through the schedule and on to the insurer. Gives a line for each loss. */
export async function runSchedule(world: World, insurer: InsurerPeer, schedule: Step[]) {
  const names = { A: world.addIdentity(), B: world.addIdentity() };
  const roadside = await Roadside.open(world.url, (role) => world.signIn(names[role]));
  for (const step of schedule) {
    await take(step, roadside, world);
    await roadside.checkInvariants();
  }

  await roadside.settle();
  for (const { phone } of roadside.drivers) await phone.signal.deliverStragglers();
  await roadside.agreeAndSubmit();
  await world.runDueWork();
  await roadside.checkDelivered(insurer);
  return [...roadside.losses];
}

function take(step: Step, roadside: Roadside, world: World) {
  const driver = roadside.drivers.find(({ role }) => role === step.role);
  switch (step.kind) {
    case 'goodSignal':
      return roadside.settle();
    case 'badSignal':
      return driver.phone.struggle(step.fates);
    case 'stragglersArrive':
      return driver.phone.signal.deliverStragglers();
    case 'appKilled':
      return driver.phone.killAndRelaunch();
    case 'hourPasses':
      return world.passTime(HOUR);
    default:
      return driver.canAct && driver[step.kind](step.argument);
  }
}
