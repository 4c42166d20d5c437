import { numberEntry } from '../reports/number-entry.ts';
import { storedIndex } from '../reports/report-list.ts';
import { eraseUserFiles } from '../reports/user-files.ts';
import { userStorage } from '../storage/user-storage.ts';
import type { Connection } from './connection.ts';

/** Erases what a sign-out leaves on the phone for its owner's return. */
export function eraseUserData(connection: Connection, userId: string): void {
  const { device } = connection;
  const storage = userStorage(connection.storage, userId);
  for (const { id, waiting, state } of storedIndex(storage).getState()) {
    if (waiting || state === 'submitting') void device.keychain.remove(numberEntry('guest', id));
  }
  for (const key of storage.keys()) storage.remove(key);
  eraseUserFiles(device, userId);
}
