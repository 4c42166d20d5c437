import type { Storage } from '../device/storage.ts';

/** One user's own corner of the phone's storage, which no other user's session can see. */
export function userStorage(storage: Storage, userId: string): Storage {
  const prefix = `user/${userId}/`;
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys: () =>
      storage
        .keys()
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}
