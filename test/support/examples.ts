import { DAY } from '@tutanak/domain';
import { CATALOGUE, type Example } from './route-catalogue.ts';
import type { World } from './world.ts';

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
      ...(caller && { authorization: `Bearer ${caller.session.accessToken}` }),
      ...(payload && { 'content-type': 'application/json' }),
      ...headersFor?.(payload ?? ''),
    },
  });
}
