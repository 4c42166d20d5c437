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

/** The day in Istanbul. It moves on under a screen that was left open overnight. */
export function useToday(): Day {
  return useSyncExternalStore(watchClock, () => dayInIstanbul(new Date()));
}
