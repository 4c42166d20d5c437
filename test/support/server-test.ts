import { test as base } from 'vitest';
import { openWorld, type World } from './world.ts';

/** Vitest's `test`, with a fresh `world` for each test that asks for one. */
export const test = base.extend<{ world: World }>({
  world: async ({}, provide) => {
    const world = await openWorld();
    await provide(world);
    await world.close();
  },
});
