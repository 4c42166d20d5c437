import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ServiceInfo } from '@tutanak/domain';
import { useState } from 'react';
import { useRuntime } from '../../session/runtime.ts';
import { stored } from '../../storage/stored.ts';

/** Kept outside any session, so that once seen it shows with no signal and with nobody signed in. */
export function useServiceInfo(): UseQueryResult<ServiceInfo> {
  const { storage, publicApi, queryClient } = useRuntime();
  const [kept] = useState(() =>
    stored<ServiceInfo | undefined>(storage, 'service-info', undefined),
  );

  async function queryFn(): Promise<ServiceInfo> {
    const info = await publicApi.readServiceInfo();
    kept.save(info);
    return info;
  }
  return useQuery({ queryKey: ['service-info'], queryFn, initialData: kept.getState }, queryClient);
}
