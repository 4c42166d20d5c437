import { partyOf } from '@tutanak/domain';
import { newId } from '../../device/new-id.ts';
import type { SyncContext } from '../context.ts';
import { copyOwnMedia } from '../copy-own-media.ts';
import { isClosed, type ReportDocument } from '../document.ts';
import { withPartyEdit } from '../edits.ts';
import { newDraft } from '../new-draft.ts';
import { successorOf } from '../report-list.ts';
import { shownReport } from '../shown-report.ts';
import { afterServerLostIt } from '../transitions.ts';
import { hasUnsentContent } from '../waiting.ts';

/** All that follows when the server answers that it has no such report for this driver. */
export async function handleMissingReport(context: SyncContext, id: string): Promise<void> {
  const { api, reports } = context;
  const document = reports.get(id);
  if (document && holdsGuestsWork(document)) return sendAgain(context, document);

  const successorId = successorOf(id, await api.listReports());
  if (successorId) await followDeparture(context, id, successorId);
  else await moveIntoNewDraft(context, id);
  reports.remove(id);
}

function holdsGuestsWork(document: ReportDocument): boolean {
  return document.unsentSigning !== null || (document.handover !== null && !isClosed(document));
}

/** It keeps its id, which the signatures name. */
function sendAgain({ device, reports }: SyncContext, lost: ReportDocument): void {
  const report = shownReport(lost);
  const owner = partyOf(report, 'A');
  if (!owner) return;
  const draft = newDraft(device, owner, report.scene);
  reports.edit(lost.id, (document) => afterServerLostIt(document, draft, owner.section));
}

/** The server has moved what it had of this driver's work. This moves what only the phone has. */
async function followDeparture(context: SyncContext, leftId: string, ownId: string): Promise<void> {
  const { api, reports } = context;
  reports.adopt(await api.readReport(ownId));
  await copyOwnMedia(context, leftId, ownId);
  const left = reports.get(leftId);
  if (!left) return;
  reports.edit(ownId, (own) => ({
    ...withPartyEdit(own, left.unsent.party?.value ?? {}),
    halfTyped: left.halfTyped,
    removals: [...own.removals, ...left.removals],
  }));
}

/** After a restore the phone has the only copy of this driver's part and photos. */
async function moveIntoNewDraft(context: SyncContext, lostId: string): Promise<void> {
  const { device, reports } = context;
  const lost = reports.get(lostId);
  if (!lost || !isStillWanted(lost)) return;
  const report = shownReport(lost);
  const party = partyOf(report, report.myRole);
  if (!party) return;

  const id = newId(device);
  reports.create(id, { kind: 'none', draft: newDraft(device, party, report.scene) });
  reports.edit(id, (document) => withPartyEdit(document, party.section));
  await copyOwnMedia(context, lostId, id);
}

function isStillWanted(document: ReportDocument): boolean {
  const { ending, media } = document;
  const { state } = shownReport(document);
  if (ending && ending.kind !== 'submit') return false;
  // A draft may simply have been deleted on the driver's other phone.
  if (state === 'draft') return media.length > 0 || hasUnsentContent(document);
  return !isClosed(document) || state === 'submitting';
}
