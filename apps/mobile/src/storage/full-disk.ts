import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from '../device/storage.ts';

/**
 * The same storage, for a phone that may run out of room. A value that cannot be written stays in
 * memory, from where it can still be sent, and is written with the next one that can.
 */
export function survivingFullDisk(storage: Storage): {
  storage: Storage;
  isFull: StoreApi<boolean>;
  retry: () => void;
} {
  const isFull = createStore(() => false);
  /** Null stands for a removal. */
  const unwritten = new Map<string, string | null>();

  function retry(): void {
    try {
      for (const [key, value] of unwritten) {
        if (value === null) storage.remove(key);
        else storage.set(key, value);
        unwritten.delete(key);
      }
      isFull.setState(false);
    } catch {
      isFull.setState(true);
    }
  }

  function write(key: string, value: string | null): void {
    unwritten.set(key, value);
    retry();
  }

  return {
    isFull,
    retry,
    storage: {
      get: (key) => (unwritten.has(key) ? (unwritten.get(key) ?? null) : storage.get(key)),
      set: write,
      remove: (key) => write(key, null),
      keys: () => Array.from(new Set([...storage.keys(), ...unwritten.keys()])),
    },
  };
}
