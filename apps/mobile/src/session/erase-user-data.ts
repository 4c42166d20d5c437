import type { Device } from '../device/device.ts';
import { guestIdEntry } from '../reports/guest-id.ts';
import { storedIndex } from '../reports/report-list.ts';
import { eraseUserFiles } from '../reports/user-files.ts';
import { userStorage } from '../storage/user-storage.ts';

/** Erases what a sign-out leaves on the phone for its owner's return. */
export function eraseUserData(device: Device, userId: string): void {
  const storage = userStorage(device.storage, userId);
  for (const { id, waiting } of storedIndex(storage).getState()) {
    if (waiting) void device.keychain.remove(guestIdEntry(id));
  }
  for (const key of storage.keys()) storage.remove(key);
  eraseUserFiles(device, userId);
}
