import { isOpen, partyOf } from '@tutanak/domain';
import type { OwnMedia } from '../media/own-media.ts';
import { newDraft } from '../start/start-report.ts';
import { shownReport, type ReportDocument } from '../sync/document.ts';
import type { SyncContext } from '../sync/push.ts';

export function holdsGuestsWork({ server, handover, unsentSigning }: ReportDocument): boolean {
  return unsentSigning !== null || (handover !== null && isOpen(server));
}

/**
 * Sends a report that the server no longer has once more, from the start. It keeps its id, which
 * the signatures and driver B's receipt name.
 */
export function rescueSigning({ device, reports }: SyncContext, lost: ReportDocument): void {
  const report = shownReport(lost);
  const { id, scene } = report;
  const owner = partyOf(report, 'A');
  if (!owner) return;

  function sentAgain(own: OwnMedia): OwnMedia {
    const isListed = report.media.some((item) => item.id === own.id);
    return isListed ? { ...own, transfer: { kind: 'undeclared' } } : own;
  }

  reports.edit(id, (document) => ({
    ...document,
    server: newDraft(device, { id, driver: owner, scene }),
    unsent: { scene: null, party: { seq: document.seq, value: owner.section } },
    media: document.media.map(sentAgain),
    removals: [],
  }));
}
