import { useEffect } from 'react';
import { failureCodeOf, type FailureCode } from '../../api/failure.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';

interface Attempt {
  error: Error | null;
  reset: () => void;
}

/** Why a mutation failed, until the connection or the sign-in that it lacked is back. */
export function useCurrentFailure({ error, reset }: Attempt): FailureCode | null {
  const { network } = useDevice();
  const { queryClient, tokens } = useSession();
  const failure = error && failureCodeOf(error);

  useEffect(() => {
    if (failure === 'unauthenticated') return tokens.expired.subscribe(reset);
    if (failure !== 'offline') return undefined;

    const stopWatchingNetwork = network.onChanceToSync(reset);
    // A weak signal comes back with no word from the phone. An answer to any read shows it.
    const stopWatchingReads = queryClient.getQueryCache().subscribe((event) => {
      if (event.type === 'updated' && event.action.type === 'success' && !event.action.manual)
        reset();
    });
    return () => {
      stopWatchingNetwork();
      stopWatchingReads();
    };
  }, [failure, network, queryClient, reset, tokens]);

  return failure;
}
