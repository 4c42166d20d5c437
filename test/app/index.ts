import type { World } from '../support/world.ts';
import { Phone } from './phone.tsx';

/** The real server, and a phone with the app installed but not yet opened. Both are new in each test. */
export let world: World;
export let phone: Phone;

beforeEach(async () => {
  world = await globalThis.outsideJest.openWorld();
  phone = new Phone(world);
});

afterEach(async () => {
  await phone.kill();
  await world.close();
});
