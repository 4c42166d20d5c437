import store from 'expo-sqlite/kv-store';

/** Synchronous, so that a change is on disk before the screen shows it. */
export interface Storage {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

export const phoneStorage: Storage = {
  get: (key) => store.getItemSync(key),
  set: (key, value) => store.setItemSync(key, value),
  remove: (key) => store.removeItemSync(key),
  keys: () => store.getAllKeysSync(),
};
