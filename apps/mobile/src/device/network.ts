import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';

export interface Network {
  fetch: typeof fetch;
  /** Calls back when the connection or the app returns. The result stops it. */
  onChanceToSync(listener: () => void): () => void;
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
  onChanceToSync(listener) {
    const connection = addNetworkStateListener(({ isConnected }) => isConnected && listener());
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
