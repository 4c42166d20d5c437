import { useEffect } from 'react';
import { failureCodeOf, type FailureCode } from '../api/failure.ts';
import { useRuntime } from '../session/runtime.ts';

interface Attempt {
  error: Error | null;
  reset: () => void;
}

/** Why a mutation failed, until the connection or the sign-in that it lacked is back. */
export function useCurrentFailure({ error, reset }: Attempt): FailureCode | null {
  const {
    auth,
    device: { network },
  } = useRuntime();
  const failure = error && failureCodeOf(error);

  useEffect(() => {
    const { queryClient, tokens, syncLoop } = auth.session.getState();
    if (failure === 'unauthenticated') return tokens.expired.subscribe(reset);
    if (failure !== 'offline') return undefined;

    const stopWatchingNetwork = network.onChanceToSync(reset);
    // A weak signal comes back with no word from the phone. An answer to any read shows it.
    const stopWatchingReads = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
        reset();
    });
    const stopWatchingSync = syncLoop.obstacle.subscribe((obstacle) => obstacle ?? reset());
    return () => {
      stopWatchingNetwork();
      stopWatchingSync();
      stopWatchingReads();
    };
  }, [auth, failure, network, reset]);

  return failure;
}
