import { dayInIstanbul, MINUTE, type Day } from '@tutanak/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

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
  return new Date(useSyncExternalStore(watchClock, () => Math.floor(Date.now() / MINUTE) * MINUTE));
}

/** The day in Istanbul. It moves on under a screen that was left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayInIstanbul(new Date()));
}
