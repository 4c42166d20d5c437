import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { withProgress, type OwnMedia, type Transfer } from '../own-media.ts';
import { afterAnswer, withNews } from '../transitions.ts';
import { pullReport } from './pull.ts';

/** For an item that has its slot, this only asks where its upload stands. */
export async function declareMedia(
  { api, reports }: SyncContext,
  reportId: string,
  own: OwnMedia,
): Promise<void> {
  const { report, upload } = await api.declareMedia(reportId, own.id, own.declaration);
  const transfer: Transfer = upload ? { kind: 'sending', upload } : { kind: 'ended' };
  reports.update(reportId, (current) =>
    withProgress(afterAnswer(current, report), own.id, transfer),
  );
}

export async function pushDeclaration(
  context: SyncContext,
  reportId: string,
  own: OwnMedia,
): Promise<void> {
  try {
    await declareMedia(context, reportId, own);
  } catch (error) {
    if (!concernsOnlyTheItem(error)) throw error;
    const transfer: Transfer = { kind: 'turned_away', reason: failureCodeOf(error) };
    context.reports.update(reportId, (current) => withProgress(current, own.id, transfer));
  }
}

export async function pushRemoval(
  context: SyncContext,
  reportId: string,
  mediaId: string,
): Promise<void> {
  const { api, reports } = context;
  try {
    reports.adopt(await api.removeMedia(reportId, mediaId));
  } catch (error) {
    if (!concernsOnlyTheItem(error)) throw error;
    // The item has arrived after all, or the report has closed. Either way it stays, and is shown.
    await pullReport(context, reportId);
    reports.update(reportId, (current) => withNews(current, 'removal_too_late'));
  }
  reports.update(reportId, (current) => ({
    ...current,
    removals: current.removals.filter((id) => id !== mediaId),
  }));
}

function concernsOnlyTheItem(error: unknown): boolean {
  return !isTemporary(error) && !['not_found', 'report_gone'].includes(failureCodeOf(error));
}
