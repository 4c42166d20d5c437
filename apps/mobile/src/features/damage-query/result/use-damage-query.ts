import { useQuery } from '@tanstack/react-query';
import type { DamageQuery } from '@tutanak/domain';
import { useStore } from 'zustand';
import { failureCodeOf, type FailureCode } from '../../../api/failure.ts';
import { useSession } from '../../../session/use-session.ts';

export function damageQueryKey(queryId: string): string[] {
  return ['damage-query', queryId];
}

/** A saved query comes from the phone's history. An unsaved one is never written to the phone. */
export function useDamageQuery(queryId: string): {
  query: DamageQuery | undefined;
  failure: FailureCode | null;
  retry: () => void;
} {
  const { api, damageHistory } = useSession();
  const saved = useStore(damageHistory.state).queries.find(({ id }) => id === queryId);
  const { data, error, refetch } = useQuery({
    queryKey: damageQueryKey(queryId),
    queryFn: () => api.readDamageQuery(queryId),
    enabled: !saved,
    staleTime: Infinity,
  });
  return {
    query: saved ?? data,
    failure: error && failureCodeOf(error),
    retry: () => void refetch(),
  };
}
