import { failWith } from '../api/failure.ts';
import type { SyncContext } from './context.ts';
import { numberEntry } from './number-entry.ts';
import { withoutGuest } from './one-phone.ts';

/** Takes the guest's number and the photos of their papers off this phone. */
export async function forgetGuest({ device, reports }: SyncContext, id: string): Promise<void> {
  // The document goes last, so that after a kill this is done again.
  await device.keychain.remove(numberEntry('guest', id)).catch(failWith('keychain_failed'));
  for (const { ofGuest, path } of reports.get(id)?.media ?? [])
    if (ofGuest) device.files.erase(path);
  reports.update(id, withoutGuest);
}
