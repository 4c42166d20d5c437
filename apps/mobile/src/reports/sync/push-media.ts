import { MEDIA_KINDS, type DeclarationAnswer, type ReportView } from '@tutanak/domain';
import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import { withAnswer, type ReportDocument } from '../document.ts';
import { mediaIn, withTransfer, type OwnMedia, type Transfer } from '../own-media.ts';
import { pullReport } from './pull.ts';
import type { SyncContext } from './push.ts';

export function mediaUrl(reportId: string, mediaId: string): string {
  return `/v1/reports/${reportId}/media/${mediaId}`;
}

/** Tells the server of removals first, since they free slots, then of photos, then of a video. */
export async function pushMedia(context: SyncContext, reportId: string): Promise<void> {
  const document = context.reports.get(reportId);
  if (!document) return;
  for (const mediaId of document.removals) await pushRemoval(context, reportId, mediaId);
  for (const kind of MEDIA_KINDS) {
    const added = toDeclare(document).filter((own) => own.declaration.kind === kind);
    for (const own of added) await pushDeclaration(context, reportId, own);
  }
}

/** A request that was long on its way can win a slot for a file that has been turned away since. */
function toDeclare(document: ReportDocument): OwnMedia[] {
  const listedAfterAll = mediaIn(document, 'turned_away').filter((own) =>
    document.server.media.some(({ id }) => id === own.id),
  );
  return [...mediaIn(document, 'undeclared'), ...listedAfterAll];
}

/** For an item that has its slot, this only asks where its upload stands. */
export async function declareMedia(
  { api, reports }: SyncContext,
  reportId: string,
  own: OwnMedia,
): Promise<void> {
  const { report, upload } = await api.send<DeclarationAnswer>(
    'PUT',
    mediaUrl(reportId, own.id),
    own.declaration,
  );
  const transfer: Transfer = upload ? { kind: 'sending', upload } : { kind: 'ended' };
  reports.update(reportId, (current) =>
    withTransfer(withAnswer(current, report), own.id, transfer),
  );
}

async function pushDeclaration(
  context: SyncContext,
  reportId: string,
  own: OwnMedia,
): Promise<void> {
  try {
    await declareMedia(context, reportId, own);
  } catch (error) {
    if (!concernsOnlyTheItem(error)) throw error;
    const transfer: Transfer = { kind: 'turned_away', reason: failureCodeOf(error) };
    context.reports.update(reportId, (current) => withTransfer(current, own.id, transfer));
  }
}

async function pushRemoval(context: SyncContext, reportId: string, mediaId: string): Promise<void> {
  const { api, reports } = context;
  try {
    reports.adopt(await api.send<ReportView>('DELETE', mediaUrl(reportId, mediaId)));
  } catch (error) {
    if (!concernsOnlyTheItem(error)) throw error;
    // The item has arrived after all, or the report has closed. Either way it stays, and is shown.
    await pullReport(context, reportId);
  }
  reports.update(reportId, (current) => ({
    ...current,
    removals: current.removals.filter((id) => id !== mediaId),
  }));
}

function concernsOnlyTheItem(error: unknown): boolean {
  return !isTemporary(error) && failureCodeOf(error) !== 'not_found';
}
