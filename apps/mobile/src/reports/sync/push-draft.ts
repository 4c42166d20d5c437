import { dayInIstanbul, deadlineAfter, instantAfter, MINUTE, type Instant } from '@tutanak/domain';
import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { guestOf, heldReport, type ReportDocument } from '../document.ts';
import { withSceneEdit } from '../edits.ts';
import { newInvite } from '../new-draft.ts';
import { shownReport } from '../shown-report.ts';
import { holdsRemovedDriver, withDraft, withNews } from '../transitions.ts';
import { moveIntoNewDraft } from './missing-report.ts';

const WORTH_NOTING = 15 * MINUTE;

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
  const again = document.server.kind === 'forgotten' || bearsSignature(document);
  try {
    const known = shownReport(document);
    const answer = await api.createDraft(id, { joinCode: code, scene: known.scene, again });
    // Whoever was removed must be out again before any newer work is sent.
    const mustPart =
      document.server.kind === 'forgotten' && holdsRemovedDriver(document.server.report, answer);
    reports.adopt(mustPart ? await api.separate(id) : answer);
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

function bearsSignature(document: ReportDocument): boolean {
  return 'version' in document.onePhone || Boolean(guestOf(document)?.signed);
}

/** What a guest has signed stays as it is, and the wrong clock is only noted. */
function withClockCorrected(document: ReportDocument, clockOffset: number): ReportDocument {
  const { server } = document;
  if (server.kind !== 'none' || server.draft.clockOffset === clockOffset) return document;
  const error = clockOffset - server.draft.clockOffset;
  if (bearsSignature(document)) {
    return Math.abs(error) > WORTH_NOTING
      ? withNews({ ...document, clockWasWrong: true }, 'clock_was_wrong')
      : document;
  }

  const { createdAt, invite } = server.draft;
  const corrected = (at: Instant): Instant => instantAfter(at, error);
  const draft = withDraft(document, {
    clockOffset,
    createdAt: corrected(createdAt),
    invite: { ...invite, expiresAt: corrected(invite.expiresAt) },
  });
  const { occurredAt } = shownReport(document).scene;
  if (occurredAt !== server.draft.suggestedTime) return draft;
  return withSceneEdit(draft, { occurredAt: corrected(occurredAt) });
}
