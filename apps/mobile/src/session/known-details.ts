import { QueryClient } from '@tanstack/react-query';
import { vehicleChoices, type Day, type PartySection, type PolicyList } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { POLICIES_QUERY } from '../api/queries.ts';
import { SavedDetailsStore } from './saved-details-store.ts';

/** The driver's licence and likeliest vehicle. A phone that has never had them asks for them first. */
export async function knownDetails(
  {
    api,
    queryClient,
    savedDetails,
  }: { api: Api; queryClient: QueryClient; savedDetails: SavedDetailsStore },
  day: Day,
): Promise<Partial<PartySection>> {
  await Promise.allSettled([
    savedDetails.sync(),
    queryClient.query({ ...POLICIES_QUERY, queryFn: api.listPolicies, staleTime: Infinity }),
  ]);
  const policies = queryClient.getQueryData<PolicyList>(POLICIES_QUERY.queryKey)?.policies ?? [];
  const { driver, vehicles } = savedDetails.get();
  return { ...driver, ...vehicleChoices(policies, vehicles, day)[0] };
}
