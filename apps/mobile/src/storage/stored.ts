import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/storage.ts';
import { migrate, STORAGE_VERSION } from './migrate.ts';

/** A value that outlives the app. Screens follow it with zustand's `useStore`. */
export interface Stored<Value> extends Omit<StoreApi<Value>, 'setState'> {
  /** Writes to storage first, and only then tells the screens. Null erases the entry. */
  save(value: Value): void;
}

export function stored<Value>(storage: Storage, key: string, initial: Value): Stored<Value> {
  const text = storage.get(key);
  const { setState, ...store } = createStore<Value>(() =>
    text === null ? initial : (migrate(key, JSON.parse(text)) as Value),
  );
  return {
    ...store,
    save(value) {
      if (value === null) storage.remove(key);
      else storage.set(key, JSON.stringify({ version: STORAGE_VERSION, value }));
      setState(value, true);
    },
  };
}
