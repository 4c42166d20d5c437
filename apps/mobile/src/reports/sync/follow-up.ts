import { contentOf, isOpen } from '@tutanak/domain';
import type { SyncContext } from '../context.ts';
import { guestOf, heldReport } from '../document.ts';
import { forgetGuest } from '../forget-guest.ts';
import { isAnythingWaiting } from '../waiting.ts';

/** What an answer leaves to do that a pure transition cannot. */
export async function followUp(context: SyncContext, id: string): Promise<void> {
  const { api, reports } = context;
  const document = reports.get(id);
  const report = document && heldReport(document);
  if (!document || !report) return;

  const isSettled =
    !isOpen(report) && report.state !== 'submitting' && !isAnythingWaiting(document);
  const guestCameTooLate = guestOf(document) !== null && !isOpen(report);
  if (guestCameTooLate || (document.onePhone.stage === 'sent' && isSettled))
    await forgetGuest(context, id);

  // In a correction, each driver is shown what differs from the report that was rejected.
  if (report.origin?.kind === 'correction' && isOpen(report) && !document.confirmed) {
    const rejectedId = report.origin.reportId;
    if (!reports.list.getState().some((entry) => entry.id === rejectedId && entry.version !== null))
      return;
    const confirmed = contentOf(await api.readReport(rejectedId));
    reports.update(id, (current) => ({ ...current, confirmed: current.confirmed ?? confirmed }));
  }
}
