import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/storage.ts';

/** Written beside every value, so that a later release can tell what it has to migrate. */
const FORMAT_VERSION = 1;

/** A value that outlives the app. Screens follow it with zustand's `useStore`. */
export interface Stored<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Writes to storage first, and only then tells the screens. Null erases the entry. */
  save(value: Value): void;
}

export function stored<Value>(storage: Storage, key: string, initial: Value): Stored<Value> {
  const text = storage.get(key);
  const { setState, ...store } = createStore<Value>(() =>
    text === null ? initial : (JSON.parse(text) as { value: Value }).value,
  );
  return {
    ...store,
    save(value) {
      if (value === null) storage.remove(key);
      else storage.set(key, JSON.stringify({ version: FORMAT_VERSION, value }));
      setState(value, true);
    },
  };
}
