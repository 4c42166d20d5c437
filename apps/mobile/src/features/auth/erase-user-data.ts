import type { Device } from '../../device/device.ts';
import { userStorage } from '../../storage/user-storage.ts';
import { eraseUserFiles } from '../reports/media/user-files.ts';
import { guestIdEntry } from '../reports/one-phone/guest-id.ts';
import { storedIndex } from '../reports/sync/report-store.ts';

/** Erases what a sign-out leaves on the phone for its owner's return. */
export function eraseUserData(device: Device, userId: string): void {
  const storage = userStorage(device.storage, userId);
  for (const { id, unsent } of storedIndex(storage).getState()) {
    if (unsent) void device.keychain.remove(guestIdEntry(id));
  }
  for (const key of storage.keys()) storage.remove(key);
  eraseUserFiles(device, userId);
}
