import { QueryClient } from '@tanstack/react-query';
import { BLANK_DRIVER, vehicleChoices, type PolicyList } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { POLICIES_QUERY } from '../api/queries.ts';
import type { KnownDetails } from '../reports/context.ts';
import { SavedDetailsStore } from './saved-details-store.ts';

/** The next person to use the phone signed out must find nothing of the last. */
export const NOTHING_KNOWN: KnownDetails = {
  load: async () => undefined,
  driver: () => BLANK_DRIVER,
  vehicles: () => [],
  remember: () => undefined,
};

export function knownDetailsOf(
  api: Api,
  queryClient: QueryClient,
  savedDetails: SavedDetailsStore,
): KnownDetails {
  return {
    async load() {
      await Promise.allSettled([
        savedDetails.sync(),
        queryClient.query({ ...POLICIES_QUERY, queryFn: api.listPolicies, staleTime: Infinity }),
      ]);
    },
    driver: () => savedDetails.get().driver,
    vehicles(day) {
      const policies =
        queryClient.getQueryData<PolicyList>(POLICIES_QUERY.queryKey)?.policies ?? [];
      return vehicleChoices(policies, savedDetails.get().vehicles, day);
    },
    remember: (change) => savedDetails.change(change),
  };
}
