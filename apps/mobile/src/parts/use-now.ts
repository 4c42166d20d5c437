import { dayInIstanbul, MINUTE, type Day } from '@tutanak/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRuntime } from '../session/runtime.ts';

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, MINUTE);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

/** The time to the minute, for a screen that changes when a deadline passes. */
export function useNow(): Date {
  const { clock } = useRuntime();
  const minutes = useSyncExternalStore(watchClock, () =>
    Math.floor(clock.now().getTime() / MINUTE),
  );
  return new Date(minutes * MINUTE);
}

/** The day in Istanbul. It moves on under a screen that was left open overnight. */
export function useToday(): Day {
  const { clock } = useRuntime();
  return useSyncExternalStore(watchClock, () => dayInIstanbul(clock.now()));
}
