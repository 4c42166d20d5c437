import { test as base } from 'vitest';
import { openInsurerPeer, type InsurerPeer } from './insurer-peer.ts';
import { openWorld, type World } from './world.ts';

/** Vitest's `test`, with a fresh `world` for each test that asks for one. */
export const test = base.extend<{ world: World; insurerPeer: InsurerPeer }>({
  world: async ({}, provide) => {
    const world = await openWorld();
    await provide(world);
    await world.close();
  },
  /** In a test that asks for it, the world reaches its fake insurer through the real client. */
  insurerPeer: async ({ world }, provide) => {
    const peer = await openInsurerPeer(world.services.insurer);
    world.services.insurer = peer.client;
    await provide(peer);
    await peer.close();
  },
});
