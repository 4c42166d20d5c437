import { inviteFrom, makeJoinCode, type ReportView } from '@tutanak/domain';
import type { Api } from '../../api/api.ts';
import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import type { Device } from '../../device/device.ts';
import { isOnServer, shownReport, withAnswer, type ReportDocument } from '../document.ts';
import type { ReportStore } from '../report-store.ts';
import { pullReport } from './pull.ts';
import { pushMedia } from './push-media.ts';
import { pushSigning } from './push-signing.ts';

export interface SyncContext {
  api: Api;
  device: Device;
  reports: ReportStore;
}

// The driver goes on editing while a request is under way, so each step reads the document afresh.

/** Sends all that is unsent. A failure that may pass is thrown, for the loop to try again. */
export async function pushReport(context: SyncContext, id: string): Promise<void> {
  const document = context.reports.get(id);
  if (!document) return pullReport(context, id);
  if (!document.refusal) await pushWork(context, document);
  // Apart from the rest, so that work which is refused does not bar the way out.
  await pushWithdrawal(context, id);
}

async function pushWork(context: SyncContext, document: ReportDocument): Promise<void> {
  const { id } = document.server;
  try {
    if (document.request?.kind === 'delete') return await pushDeletion(context, id);
    await pushDraft(context, id);
    await pushSigning(context, id);
    await pushSection(context, id, 'party');
    await pushSection(context, id, 'scene');
    await pushMedia(context, id);
    await pushSubmission(context, id);
  } catch (error) {
    if (isTemporary(error)) throw error;
    // A refusal mostly means that the report has moved on, so the driver is shown how it stands.
    if (isOnServer(document)) await pullReport(context, id);
    // What the driver has done meanwhile was not refused, so it gets its turn in the next round.
    if (context.reports.get(id)?.seq !== document.seq) return;
    context.reports.update(id, (current) => ({
      ...current,
      request: current.request?.kind === 'withdraw' ? current.request : null,
      refusal: failureCodeOf(error),
    }));
  }
}

async function pushDraft(context: SyncContext, id: string): Promise<void> {
  const { api, device, reports } = context;
  const document = reports.get(id);
  if (!document || isOnServer(document)) return;
  const { invite, scene } = shownReport(document);
  try {
    reports.adopt(
      await api.send<ReportView>('PUT', `/v1/reports/${id}`, { joinCode: invite?.code, scene }),
    );
  } catch (error) {
    if (failureCodeOf(error) !== 'join_code_taken') throw error;
    const another = inviteFrom(makeJoinCode(device.randomBytes), new Date());
    reports.update(id, (current) => ({
      ...current,
      server: { ...current.server, invite: another },
    }));
    await pushDraft(context, id);
  }
}

async function pushSection(
  { api, reports }: SyncContext,
  id: string,
  section: 'scene' | 'party',
): Promise<void> {
  const document = reports.get(id);
  const sent = document?.unsent[section];
  if (!document || !sent) return;

  const write = { writerId: document.writerId, ...sent };
  const answer = await api.send<ReportView>('PUT', `/v1/reports/${id}/${section}`, write);
  reports.update(id, (current) => {
    const editedSince = current.unsent[section]?.seq !== sent.seq;
    const unsent = editedSince ? current.unsent : { ...current.unsent, [section]: null };
    return { ...withAnswer(current, answer), unsent };
  });
}

async function pushSubmission({ api, reports }: SyncContext, id: string): Promise<void> {
  const request = reports.get(id)?.request;
  if (request?.kind !== 'submit') return;
  const answer = await api.send<ReportView>('POST', `/v1/reports/${id}/submission`, {
    revision: request.revision,
  });
  reports.update(id, (current) => ({ ...withAnswer(current, answer), request: null }));
}

async function pushWithdrawal(context: SyncContext, id: string): Promise<void> {
  const { api, reports } = context;
  const document = reports.get(id);
  if (document?.request?.kind !== 'withdraw' || !isOnServer(document)) return;
  try {
    reports.adopt(await api.send<ReportView>('POST', `/v1/reports/${id}/withdrawal`));
  } catch (error) {
    if (isTemporary(error)) throw error;
    // The other driver was first, with Submit or a removal.
    await pullReport(context, id);
  }
  reports.update(id, (current) => ({ ...current, request: null }));
}

async function pushDeletion({ api, reports }: SyncContext, id: string): Promise<void> {
  try {
    await api.send('DELETE', `/v1/reports/${id}`);
  } catch (error) {
    if (failureCodeOf(error) !== 'not_found') throw error;
  }
  reports.remove(id);
}
