import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Policy, PolicyList } from '@tutanak/domain';
import { useEffect } from 'react';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';

const queryKey = ['policies'];
const meta = { offline: true };

/** The phone's copy at once, and then the server's, which decides when to ask the insurer. */
export function usePolicies(): UseQueryResult<PolicyList> {
  const { api } = useSession();
  return useQuery({ queryKey, meta, queryFn: () => api.get<PolicyList>('/v1/policies') });
}

/** Fetches the policies when the app opens or returns, and when the connection does. */
export function useKeepPoliciesCurrent(): void {
  const { network } = useDevice();
  const { refetch } = usePolicies();
  useEffect(() => network.onChanceToSync(() => void refetch()), [network, refetch]);
}

/** Has the server ask the insurer now, however recent its copy is. */
export function useRefreshPolicies(): () => Promise<void> {
  const { api, queryClient } = useSession();
  const queryFn = (): Promise<PolicyList> => api.send('POST', '/v1/policies/refresh');
  return async () => {
    await queryClient.cancelQueries({ queryKey });
    // A failure reaches the screen through `usePolicies`.
    await queryClient.query({ queryKey, meta, queryFn }).catch(() => undefined);
  };
}

/** Gives a function that takes in the server's answer to a change. */
export function useAdoptPolicy(): (changed: Policy) => Promise<void> {
  const { queryClient } = useSession();
  return async (changed) => {
    // A list that is still on its way may be from before the change.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<PolicyList>(queryKey, (list) => list && withPolicy(list, changed));
  };
}

function withPolicy(list: PolicyList, changed: Policy): PolicyList {
  const policies = list.policies.map((policy) => (policy.id === changed.id ? changed : policy));
  return { ...list, policies };
}
