import { isOpen, partyOf } from '@tutanak/domain';
import { shownReport, type ReportDocument } from '../../reports/document.ts';
import type { OwnMedia } from '../../reports/own-media.ts';
import type { SyncContext } from '../../reports/sync/push.ts';
import { newDraft } from '../start/start-report.ts';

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
