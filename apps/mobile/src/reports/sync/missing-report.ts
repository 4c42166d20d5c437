import type { GoneReason } from '@tutanak/domain';
import { newId } from '../../device/new-id.ts';
import type { SyncContext } from '../context.ts';
import { copyOwnMedia } from '../copy-own-media.ts';
import { ownerRole, type ReportDocument } from '../document.ts';
import { withPartyEdit } from '../edits.ts';
import { newDraft } from '../new-draft.ts';
import { successorOf } from '../report-list.ts';
import { ownerOf, shownReport } from '../shown-report.ts';
import { afterForgotten, withNews } from '../transitions.ts';

/**
 * All that follows when the server has no such report for this driver. The phone erases its copy only
 * if it is told that the report is gone on purpose. A server that was restored merely does not know it.
 */
export async function handleMissingReport(
  context: SyncContext,
  id: string,
  gone: GoneReason | undefined,
): Promise<void> {
  const { api, reports } = context;
  const document = reports.get(id);
  if (!document || document.ending?.kind === 'delete') return reports.remove(id);

  // The first release did not say "departed", so a driver B's own report is looked for in any case.
  const successorId = ownerRole(document) === 'B' && successorOf(id, await api.listReports());
  if (successorId) {
    reports.adopt(await api.readReport(successorId));
    return moveOwnWork(context, id, successorId);
  }

  // Nobody who deleted a draft on another phone knew what two drivers had entered on this one.
  const holdsGuestsWork = gone === 'deleted' && reports.get(id)?.onePhone.stage !== 'off';
  if (gone && !holdsGuestsWork) reports.remove(id);
  else reports.update(id, afterForgotten);
}

/** For a driver B whose report cannot be joined again. */
export async function moveIntoNewDraft(context: SyncContext, lost: ReportDocument): Promise<void> {
  const { device, reports } = context;
  const owner = ownerOf(lost);
  const id = newId(device);
  reports.create(id, { kind: 'none', draft: newDraft(context, owner, shownReport(lost).scene) });
  reports.edit(id, (document) => withPartyEdit(document, owner.section));
  await moveOwnWork(context, lost.id, id);
}

/** Moves what only the phone has. */
async function moveOwnWork(context: SyncContext, leftId: string, ownId: string): Promise<void> {
  const { reports } = context;
  await copyOwnMedia(context, leftId, ownId);
  const left = reports.get(leftId);
  if (!left) return;
  reports.edit(ownId, (own) => ({
    ...withNews(withPartyEdit(own, left.unsent.party?.value ?? {}), 'moved_out'),
    halfTyped: left.halfTyped,
    removals: [...own.removals, ...left.removals],
  }));
  reports.remove(leftId);
}
