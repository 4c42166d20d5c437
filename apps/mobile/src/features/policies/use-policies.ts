import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { PolicyList } from '@tutanak/domain';
import { useSession } from '../auth/use-session.ts';

export function usePolicies(): UseQueryResult<PolicyList> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['policies'],
    queryFn: () => api.get<PolicyList>('/v1/policies'),
    meta: { offline: true },
  });
}
