import { failureCodeOf, failWith, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { heldReport, type ReportDocument } from '../document.ts';
import { guestIdEntry } from '../guest-id.ts';
import { newInvite } from '../new-draft.ts';
import { shownReport } from '../shown-report.ts';
import {
  afterAnswer,
  afterCodeClash,
  afterSectionSaved,
  afterWorkRefused,
} from '../transitions.ts';
import { waitingIn, type UnsentWork } from '../waiting.ts';
import { pullReport } from './pull.ts';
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
    if (reports.get(id)?.seq !== document.seq) return;
    reports.update(id, (current) => afterWorkRefused(current, failureCodeOf(error)));
  }
}

function push(context: SyncContext, document: ReportDocument, work: UnsentWork): Promise<void> {
  switch (work.kind) {
    case 'draft':
      return pushDraft(context, document);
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

async function pushDraft(context: SyncContext, document: ReportDocument): Promise<void> {
  const { api, device, reports } = context;
  const { id, server } = document;
  if (server.kind !== 'none') return;
  try {
    const { scene } = shownReport(document);
    reports.adopt(
      await api.createDraft(id, { joinCode: server.draft.invite.code, scene, again: false }),
    );
  } catch (error) {
    if (failureCodeOf(error) !== 'join_code_taken') throw error;
    const invite = newInvite(device);
    reports.update(id, (current) => afterCodeClash(current, invite));
    await pushDraft(context, afterCodeClash(document, invite));
  }
}

async function pushSigning(
  { api, device, reports }: SyncContext,
  { id, unsentSigning }: ReportDocument,
): Promise<void> {
  if (!unsentSigning) return;
  const { keychain } = device;
  const entry = guestIdEntry(id);
  const nationalId = unsentSigning.claimable
    ? await keychain.get(entry).catch(failWith('keychain_failed'))
    : null;
  const answer = await api.saveSignedVersion(id, { ...unsentSigning.version, nationalId });
  // First, so that no kill leaves the number behind. A repeat is known by its fingerprint alone.
  await keychain.remove(entry);
  reports.update(id, (current) => ({ ...afterAnswer(current, answer), unsentSigning: null }));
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
