import type { Device } from '../device/device.ts';
import { guestIdEntry } from '../reports/guest-id.ts';
import { storedIndex } from '../reports/report-store.ts';
import { eraseUserFiles } from '../reports/user-files.ts';
import { userStorage } from '../storage/user-storage.ts';

/** Erases what a sign-out leaves on the phone for its owner's return. */
export function eraseUserData(device: Device, userId: string): void {
  const storage = userStorage(device.storage, userId);
  for (const { id, unsent } of storedIndex(storage).getState()) {
    if (unsent) void device.keychain.remove(guestIdEntry(id));
  }
  for (const key of storage.keys()) storage.remove(key);
  eraseUserFiles(device, userId);
}
