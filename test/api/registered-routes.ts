import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import type { RouteOptions } from 'fastify';
import { openWorld } from '../support/world.ts';

// Fastify itself adds a HEAD for every GET, and /dev is the stand-in sign-in page.
const NOT_OURS = /^HEAD | \/dev\//;

/** Every route that the server registers, by its method and path. */
export async function registeredRoutes() {
  const routes = new Map<string, RouteOptions>();
  function listen({ fastify }) {
    fastify.addHook('onRoute', (options: RouteOptions) => {
      const route = `${options.method} ${options.url}`;
      if (!NOT_OURS.test(route)) routes.set(route, options);
    });
  }

  // Fastify announces each new server here, before it has any route.
  subscribe('fastify.initialization', listen);
  const world = await openWorld();
  unsubscribe('fastify.initialization', listen);
  await world.close();
  return routes;
}
