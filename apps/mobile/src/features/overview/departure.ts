import type { ReportSummary, ReportView } from '@tutanak/domain';
import { copyOwnMedia } from '../../reports/copy-own-media.ts';
import { withPartyEdit } from '../../reports/edits.ts';
import type { SyncContext } from '../../reports/sync/push.ts';
import { rescueOwnWork } from '../../reports/sync/rescue.ts';

/** The report that a driver's work was moved to when they left, or were removed from, this one. */
export function successorOf(reportId: string, newestFirst: ReportSummary[]): string | undefined {
  return newestFirst.find(
    ({ origin }) => origin?.kind === 'departure' && origin.reportId === reportId,
  )?.id;
}

/** The server has moved what it had of this driver's work. This moves what only the phone has. */
export async function followDeparture(context: SyncContext, reportId: string): Promise<void> {
  const { api, reports } = context;
  const ownId = successorOf(reportId, await api.get<ReportSummary[]>('/v1/reports'));
  if (!ownId) return rescueOwnWork(context, reportId);
  reports.adopt(await api.get<ReportView>(`/v1/reports/${ownId}`));
  await copyOwnMedia(context, reportId, ownId);

  const left = reports.get(reportId);
  if (!left) return;
  reports.edit(ownId, (own) => ({
    ...withPartyEdit(own, left.unsent.party?.value ?? {}),
    halfTyped: left.halfTyped,
    removals: [...own.removals, ...left.removals],
  }));
}
