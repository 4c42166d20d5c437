import { dayInIstanbul, deadlineAfter, instantAfter, MINUTE, type Instant } from '@tutanak/domain';
import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { guestOf, heldReport, type ReportDocument } from '../document.ts';
import { withSceneEdit } from '../edits.ts';
import { newInvite } from '../new-draft.ts';
import { shownReport } from '../shown-report.ts';
import { withDraft } from '../transitions.ts';
import { moveIntoNewDraft } from './missing-report.ts';

// A time this close to the start was the phone's suggestion, and not the driver's own.
const SUGGESTED_WITHIN = 45 * MINUTE;

/** Brings the report into being on the server: for the first time, or after the server has lost it. */
export async function pushDraft(
  context: SyncContext,
  id: string,
  anotherCode: string | null = null,
): Promise<void> {
  const { api, clock, reports } = context;
  // Any answer tells the time, and the phone's clock may have been changed since the last.
  await api.readProfile();
  reports.update(id, (document) => withClockCorrected(document, clock.offset));
  const document = reports.get(id);
  if (!document || heldReport(document)) return;

  const { code } = newInvite(context, anotherCode ?? document.joinCode);
  const again = document.server.kind === 'forgotten' || document.onePhone.stage === 'signed';
  try {
    reports.adopt(
      await api.createDraft(id, { joinCode: code, scene: shownReport(document).scene, again }),
    );
  } catch (error) {
    if (failureCodeOf(error) !== 'join_code_taken') throw error;
    await pushDraft(context, id, newInvite(context).code);
  }
}

/** Driver B's way back into a report that the server has lost, once A's phone has made it again. */
export async function pushRejoin(context: SyncContext, document: ReportDocument): Promise<void> {
  const { api, clock, reports } = context;
  const { id, joinCode } = document;
  if (!joinCode) return moveIntoNewDraft(context, document);
  try {
    reports.adopt(await api.join({ code: joinCode, reportId: id }));
  } catch (error) {
    if (isTemporary(error)) throw error;
    const mayStillCome =
      dayInIstanbul(clock.now()) <= deadlineAfter(shownReport(document).updatedAt);
    if (failureCodeOf(error) !== 'report_not_arrived' || !mayStillCome)
      await moveIntoNewDraft(context, document);
  }
}

/** What a guest has signed stays as it is. The server then notes the wrong clock. */
function withClockCorrected(document: ReportDocument, clockOffset: number): ReportDocument {
  const { server, onePhone } = document;
  if (server.kind !== 'none' || server.draft.clockOffset === clockOffset) return document;
  if ('version' in onePhone || guestOf(document)?.signed) return document;

  const { createdAt, invite } = server.draft;
  const corrected = (at: Instant): Instant =>
    instantAfter(at, clockOffset - server.draft.clockOffset);
  const draft = withDraft(document, {
    clockOffset,
    createdAt: corrected(createdAt),
    invite: { ...invite, expiresAt: corrected(invite.expiresAt) },
  });
  const { occurredAt } = shownReport(document).scene;
  if (occurredAt < instantAfter(createdAt, -SUGGESTED_WITHIN)) return draft;
  return withSceneEdit(draft, { occurredAt: corrected(occurredAt) });
}
