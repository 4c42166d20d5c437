import { parsePassportNo, pick } from '@tutanak/domain';
import { failureCodeOf, failWith, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { heldReport, type ReportDocument } from '../document.ts';
import { forgetGuest } from '../forget-guest.ts';
import { numberEntry } from '../number-entry.ts';
import { afterSigningSent } from '../one-phone.ts';
import { afterAnswer, afterSectionSaved, afterWorkRefused, withNews } from '../transitions.ts';
import { waitingIn, type UnsentWork } from '../waiting.ts';
import { pullReport } from './pull.ts';
import { pushDraft, pushRejoin } from './push-draft.ts';
import { pushEnding } from './push-ending.ts';
import { pushDeclaration, pushRemoval } from './push-media.ts';

// The driver goes on editing while a request is under way, so each step reads the document afresh.

/** Sends all that is waiting. A failure that may pass is thrown, for the loop to try again. */
export async function pushReport(context: SyncContext, id: string): Promise<void> {
  const document = context.reports.get(id);
  if (!document) return pullReport(context, id);
  if (!document.refusal) await pushUnsentWork(context, document);
  await pushEnding(context, id);
}

async function pushUnsentWork(context: SyncContext, document: ReportDocument): Promise<void> {
  const { reports } = context;
  const { id } = document;
  try {
    for (const work of waitingIn(document).work) {
      const current = reports.get(id);
      if (current) await push(context, current, work);
    }
  } catch (error) {
    if (isTemporary(error)) throw error;
    // A refusal mostly means that the report has moved on, so the driver is shown how it stands.
    if (heldReport(document)) await pullReport(context, id);
    // What the driver has done meanwhile was not refused, so it gets its turn in the next round.
    // Nor was anything refused by a server that has merely lost the report.
    const now = reports.get(id);
    if (now?.seq !== document.seq || (heldReport(document) && !heldReport(now))) return;
    reports.update(id, (current) => afterWorkRefused(current, failureCodeOf(error)));
  }
}

function push(context: SyncContext, document: ReportDocument, work: UnsentWork): Promise<void> {
  switch (work.kind) {
    case 'draft':
      return pushDraft(context, document.id);
    case 'rejoin':
      return pushRejoin(context, document);
    case 'signing':
      return pushSigning(context, document);
    case 'removal':
      return pushRemoval(context, document.id, work.mediaId);
    case 'declaration':
      return pushDeclaration(context, document.id, work.own);
    case 'party':
      return pushParty(context, document);
    case 'scene':
      return pushScene(context, document);
  }
}

async function pushSigning(
  context: SyncContext,
  { id, onePhone, media, clockWasWrong }: ReportDocument,
): Promise<void> {
  const { api, device, reports } = context;
  if (onePhone.stage !== 'signed') return;
  const { version } = onePhone;
  const typed = await device.keychain
    .get(numberEntry('guest', id))
    .catch(failWith('keychain_failed'));
  const number = parsePassportNo(typed ?? '');
  const files = media
    .filter((own) => version.content.media.some((item) => item.id === own.id))
    .map((own) => ({ id: own.id, ...pick(own.declaration, ['sizeBytes', 'durationSec']) }));
  try {
    const answer = await api.saveSignedVersion(id, {
      ...version,
      guestNumber: number.ok ? number.value : null,
      files,
      clockWasWrong,
    });
    reports.update(id, (current) => afterSigningSent(afterAnswer(current, answer)));
  } catch (error) {
    if (failureCodeOf(error) !== 'report_closed' && failureCodeOf(error) !== 'report_signed')
      throw error;
    // The report has gone to the insurer from another phone.
    await pullReport(context, id);
    reports.update(id, (current) => withNews(current, 'signing_too_late'));
    await forgetGuest(context, id);
  }
}

async function pushParty(
  { api, reports }: SyncContext,
  { id, writerId, unsent: { party } }: ReportDocument,
): Promise<void> {
  if (!party) return;
  const answer = await api.saveParty(id, { writerId, ...party });
  reports.update(id, (current) =>
    afterSectionSaved(afterAnswer(current, answer), 'party', party.seq),
  );
}

async function pushScene(
  { api, reports }: SyncContext,
  { id, writerId, unsent: { scene } }: ReportDocument,
): Promise<void> {
  if (!scene) return;
  const answer = await api.saveScene(id, { writerId, ...scene });
  reports.update(id, (current) =>
    afterSectionSaved(afterAnswer(current, answer), 'scene', scene.seq),
  );
}
