import { useEffect } from 'react';
import { useDevice } from '../../session/runtime.ts';

/** Runs the task, and until it has succeeded, again whenever the app or the connection returns. */
export function useUntilDone(task: () => Promise<unknown>): void {
  const { network } = useDevice();
  useEffect(() => {
    const stop = network.onChanceToSync(attempt);
    function attempt(): void {
      task().then(stop, () => undefined);
    }
    attempt();
    return stop;
  }, [network, task]);
}
