import { CancelledError, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Policy, PolicyList } from '@tutanak/domain';
import { POLICIES_QUERY } from '../../api/queries.ts';
import { useSession } from '../../session/use-session.ts';

const { queryKey } = POLICIES_QUERY;

interface PhoneCopy extends PolicyList {
  /** The user asked for a refresh, and the server has not made it. */
  refreshOwed?: true;
}

/** The phone's copy at once, and then the server's, which decides when to ask the insurer. */
export function usePolicies(): UseQueryResult<PolicyList> {
  const { account, api, queryClient } = useSession();

  function fetchList(): Promise<PolicyList> {
    const copy = queryClient.getQueryData<PhoneCopy>(queryKey);
    return copy?.refreshOwed ? api.refreshPolicies() : api.listPolicies();
  }
  return useQuery({ ...POLICIES_QUERY, queryFn: fetchList, enabled: account !== null });
}

/** Has the server ask the insurer now. A failure reaches the screen through `usePolicies`. */
export function useRefreshPolicies(): () => Promise<void> {
  const { api, queryClient } = useSession();

  function markAsOwed(): void {
    queryClient.setQueryData<PhoneCopy>(
      queryKey,
      (list) => list && { ...list, refreshFailed: true, refreshOwed: true },
    );
  }
  return async () => {
    await queryClient.cancelQueries({ queryKey });
    try {
      await queryClient.query({ ...POLICIES_QUERY, queryFn: api.refreshPolicies });
    } catch (error) {
      if (!(error instanceof CancelledError)) markAsOwed();
    }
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
