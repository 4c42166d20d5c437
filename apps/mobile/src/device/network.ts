import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export interface Network {
  fetch: typeof fetch;
  /** Calls back when the connection or the app returns. The result stops it. */
  onChanceToSync(listener: () => void): () => void;
  /** Calls back as the app goes into the background, where its timers stop and nothing is sent. */
  onLeaving(listener: () => void): () => void;
}

export const phoneNetwork: Network = {
  async fetch(input, init) {
    try {
      return await fetch(input, init);
    } catch (cause) {
      // Offline, Expo's fetch throws a plain Error, which ky does not take for a network error.
      throw new TypeError('Network request failed', { cause });
    }
  },
  onLeaving(listener) {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && listener(),
    );
    return () => subscription.remove();
  },

  onChanceToSync(listener) {
    // Android also tells of every change of signal strength, which must not reset a back-off.
    let last: string | undefined;
    const connection = addNetworkStateListener(({ isConnected, type }) => {
      const current = isConnected ? type : undefined;
      if (isConnected && current !== last) listener();
      last = current;
    });
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && listener(),
    );
    return () => {
      connection.remove();
      foreground.remove();
    };
  },
};
