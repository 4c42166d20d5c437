import {
  formatPlate,
  MAX_OTHER_VEHICLES_LENGTH,
  may,
  partyOf,
  type AloneReason,
  type FormerDriver,
} from '@tutanak/domain';
import { guestOf, isSignedOutDraft, ownerRole, type ReportDocument } from '../document.ts';
import { withPartyEdit, withSceneEdit } from '../edits.ts';
import { forgetGuest } from '../forget-guest.ts';
import { numberEntry } from '../number-entry.ts';
import { afterPassingTo } from '../one-phone.ts';
import { isClosed, ownSection, shownReport } from '../shown-report.ts';
import { moveIntoNewDraft } from '../sync/missing-report.ts';
import { afterAskingFor } from '../transitions.ts';
import type { CommandContext } from './context.ts';

/** How the driver can end the report alone, if they can. */
export function wayToEnd(document: ReportDocument): 'delete' | 'withdraw' | null {
  const report = shownReport(document);
  if (document.ending?.kind === 'withdraw') return null;
  if (isSignedOutDraft(document)) return 'delete';
  if (may(report, 'delete')) return 'delete';
  return may(report, 'withdraw') ? 'withdraw' : null;
}

export async function endReport(
  context: CommandContext,
  id: string,
  kind: 'delete' | 'withdraw',
): Promise<void> {
  const { device, reports } = context;
  await dismissGuest(context, id);
  const document = reports.get(id);
  if (document && isSignedOutDraft(document)) {
    await device.keychain.remove(numberEntry('owner', id));
    reports.remove(id);
  } else {
    reports.edit(id, (current) => afterAskingFor(current, { kind }));
  }
}

/** There will be no joint report. The driver keeps their own record, with what they know of the other. */
export async function keepOwnRecord(
  context: CommandContext,
  id: string,
  aloneBecause: AloneReason,
): Promise<void> {
  await dismissGuest(context, id);
  context.reports.edit(id, (document) => {
    const report = shownReport(document);
    // While both are in the report it may still be agreed, so it is left as it is.
    if (isClosed(document) || partyOf(report, 'B')?.verified) return document;
    // A correction holds its earlier guest.
    const guest = partyOf(report, 'B');
    const other = guest
      ? { fullName: guest.fullName, plate: guest.section.plate }
      : report.formerDriver;
    return withSceneEdit(withOtherDriverNoted(document, other), { aloneBecause });
  });
}

export function asJointReport(document: ReportDocument): ReportDocument {
  return withSceneEdit(document, { aloneBecause: null });
}

/** A guest who walks off unsigned leaves only their name and plate. */
async function dismissGuest(context: CommandContext, id: string): Promise<void> {
  const document = context.reports.get(id);
  const guest = document && guestOf(document);
  if (!guest) return;
  const other = { fullName: guest.fullName, plate: guest.halfTyped.plate ?? guest.section.plate };
  context.reports.edit(id, (current) =>
    withOtherDriverNoted(afterPassingTo(current, 'with_owner'), other),
  );
  await forgetGuest(context, id);
}

function withOtherDriverNoted(
  document: ReportDocument,
  other: Pick<FormerDriver, 'fullName' | 'plate'> | null,
): ReportDocument {
  if (!other || ownSection(document).otherPlate !== '') return document;
  const note = [formatPlate(other.plate), other.fullName].filter(Boolean).join(', ');
  if (note === '') return document;
  return withPartyEdit(document, { otherPlate: note.slice(0, MAX_OTHER_VEHICLES_LENGTH).trim() });
}

/** A removes B, or B leaves. */
export async function separate(context: CommandContext, id: string): Promise<void> {
  const { api, reports, reportSync, syncLoop } = context;
  const document = reports.get(id);
  if (document?.server.kind === 'forgotten' && ownerRole(document) === 'B')
    return moveIntoNewDraft(context, document);
  await reportSync.act(id, () => api.separate(id));
  // B's phone now finds the report gone, just as if B had been removed.
  await syncLoop.run();
}
