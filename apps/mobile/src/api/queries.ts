import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';
import type { Network } from '../device/network.ts';
import type { Storage } from '../device/storage.ts';
import { stored } from '../storage/stored.ts';

/** Serves plain reads. A query with `meta: { offline: true }` keeps its last answer through restarts. */
export function createQueryClient(
  storage: Storage,
  onError: (error: unknown) => void,
): QueryClient {
  const answers = stored<Record<string, unknown>>(storage, 'queries', {});
  const client = new QueryClient({
    queryCache: new QueryCache({ onError }),
    mutationCache: new MutationCache({ onError }),
    // Calls are always tried, and fail fast: one bar of signal looks no different from none.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: Infinity },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

  for (const [name, answer] of Object.entries(answers.getState()))
    client.setQueryData([name], answer);
  client.getQueryCache().subscribe((event) => {
    const { meta, queryKey, state } = event.query;
    if (meta?.offline && event.type === 'updated' && event.action.type === 'success') {
      answers.save({ ...answers.getState(), [queryKey[0]]: state.data });
    }
  });
  return client;
}

/** Reads again what is in use whenever the app or the connection returns. The result stops that. */
export function keepQueriesCurrent(client: QueryClient, network: Network): () => void {
  return network.onChanceToSync(() => void client.refetchQueries({ type: 'active', stale: true }));
}

export const POLICIES_QUERY = { queryKey: ['policies'], meta: { offline: true } };
