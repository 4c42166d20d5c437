import type { ServiceInfo } from '@tutanak/domain';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { failureCodeOf, type FailureCode } from '../../api/failure.ts';
import { createHttp, readJson } from '../../api/http.ts';
import { useRuntime } from '../../session/runtime.ts';
import { stored } from '../../storage/stored.ts';

interface ServiceInfoState {
  info: ServiceInfo | null;
  /** Null while there is something to show. */
  failure: FailureCode | null;
  reload: () => void;
}

/** Kept outside any session, so that once seen it shows with no signal and with nobody signed in. */
export function useServiceInfo(): ServiceInfoState {
  const { device, apiUrl } = useRuntime();
  const { network, storage } = device;
  const [kept] = useState(() => stored<ServiceInfo | null>(storage, 'service-info', null));
  const [failure, setFailure] = useState<FailureCode | null>(null);
  const info = useStore(kept);

  const reload = useCallback(() => {
    readJson<ServiceInfo>(createHttp(network, apiUrl).get('/v1/service')).then(
      kept.save,
      (error: unknown) => setFailure(failureCodeOf(error)),
    );
  }, [apiUrl, kept, network]);

  useEffect(() => {
    reload();
    return network.onChanceToSync(reload);
  }, [network, reload]);

  return { info, failure: info ? null : failure, reload };
}
