import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Profile } from '@tutanak/domain';
import { useSession } from '../../session/use-session.ts';

const queryKey = ['profile'];

export function useProfile(): UseQueryResult<Profile> {
  const { api } = useSession();
  return useQuery({ queryKey, meta: { offline: true }, queryFn: api.readProfile });
}

/** Gives a function that takes in the server's answer to a change. */
export function useAdoptProfile(): (changed: Profile) => Promise<void> {
  const { queryClient } = useSession();
  return async (changed) => {
    // A read that is still on its way may be from before the change.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, changed);
  };
}
