import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { DAY } from '@tutanak/domain';
import { APP_HEADERS } from '@tutanak/test/driver';
import { openWorld, type World } from '@tutanak/test/world';
import type { RouteOptions } from 'fastify';
import { CATALOGUE, type Example } from './route-catalogue.ts';

export type RouteRequest = Example & { route: string };

/** Each is a method and a path, such as `GET /v1/reports/:reportId`. */
export const ROUTES = Object.keys(CATALOGUE);

/** The route's request from the catalogue. One world can give any number of them, in any order. */
export async function exampleOf(world: World, route: string): Promise<RouteRequest> {
  // Earlier examples may have used up a quota, or asked for the account's deletion.
  world.passTime(DAY);
  const ayse = await world.signIn('ayse');
  if (ayse.session.account.deletionRequestedAt) await ayse.call('DELETE', '/v1/me/deletion');

  return { route, caller: ayse, ...(await CATALOGUE[route](world, ayse)) };
}

/** Through the whole server, but with no socket, which an oversized body would break. */
export function send(world: World, request: RouteRequest) {
  const { route, caller, params, query, body, headersFor } = request;
  const [method, path] = route.split(' ');
  const payload = typeof body === 'string' || Buffer.isBuffer(body) ? body : JSON.stringify(body);
  return world.app.inject({
    method,
    url: path.replace(/:(\w+)/g, (_, name) => params[name]),
    query,
    payload,
    headers: {
      ...APP_HEADERS,
      ...(caller && { authorization: `Bearer ${caller.session.accessToken}` }),
      ...(payload && { 'content-type': 'application/json' }),
      ...headersFor?.(payload ?? ''),
    },
  });
}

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
