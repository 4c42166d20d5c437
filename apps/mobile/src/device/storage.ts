import { openDatabaseSync } from 'expo-sqlite';
import store from 'expo-sqlite/kv-store';

/** Synchronous, so that a change is on disk before the screen shows it. */
export interface Storage {
  get(key: string): string | null;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}

// kv-store's own journal syncs the disk four times for each key. The mode stays with the file.
openDatabaseSync('ExpoSQLiteStorage').execSync('PRAGMA journal_mode = WAL');

export const phoneStorage: Storage = {
  get: (key) => store.getItemSync(key),
  set: (key, value) => store.setItemSync(key, value),
  remove: (key) => store.removeItemSync(key),
  keys: () => store.getAllKeysSync(),
};
