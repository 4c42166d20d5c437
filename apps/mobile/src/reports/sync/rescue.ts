import { partyOf } from '@tutanak/domain';
import { newId } from '../../device/new-id.ts';
import { startReport } from '../../features/start/start-report.ts';
import { copyOwnMedia } from '../copy-own-media.ts';
import { hasUnsentContent, type ReportDocument } from '../document.ts';
import type { SyncContext } from './push.ts';

/**
 * A server that was restored from a backup knows nothing of later reports. The phone then has the
 * only copy of this driver's part and photos, so they go into a new draft.
 */
export async function rescueOwnWork(context: SyncContext, lostId: string): Promise<void> {
  const lost = context.reports.get(lostId);
  const party = lost && partyOf(lost.server, lost.server.myRole);
  if (!lost || !party || !isStillWanted(lost)) return;

  const id = newId(context.device);
  startReport(context, {
    id,
    driver: party,
    scene: lost.unsent.scene?.value ?? lost.server.scene,
    section: lost.unsent.party?.value ?? party.section,
  });
  await copyOwnMedia(context, lostId, id);
}

function isStillWanted(document: ReportDocument): boolean {
  const { server, request, media } = document;
  if (request && request.kind !== 'submit') return false;
  // A draft may simply have been deleted on the driver's other phone.
  if (server.state === 'draft') return media.length > 0 || hasUnsentContent(document);
  return server.outcome.kind === 'open' || server.outcome.kind === 'submitting';
}
