import type { ReportView, SignedVersionWrite } from '@tutanak/domain';
import { withAnswer } from '../document.ts';
import { guestIdEntry } from '../guest-id.ts';
import { pushMedia } from './push-media.ts';
import type { SyncContext } from './push.ts';

export async function pushSigning(
  { api, device, reports }: SyncContext,
  id: string,
): Promise<void> {
  const unsent = reports.get(id)?.unsentSigning;
  if (!unsent) return;
  const nationalId = unsent.claimable ? await device.keychain.get(guestIdEntry(id)) : null;
  const write: SignedVersionWrite = { ...unsent.version, nationalId };
  const answer = await api.send<ReportView>('PUT', `/v1/reports/${id}/signed-version`, write);
  // First, so that no kill leaves the number behind. A repeat is known by its fingerprint alone.
  await device.keychain.remove(guestIdEntry(id));
  // A withdrawn report refuses every edit, but still takes the photos that were signed for.
  await pushMedia({ api, device, reports }, id);
  reports.update(id, (current) => ({ ...withAnswer(current, answer), unsentSigning: null }));
}
