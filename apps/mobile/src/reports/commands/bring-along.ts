import { HOUR } from '@tutanak/domain';
import type { SyncContext } from '../context.ts';
import { copyOwnMedia } from '../copy-own-media.ts';
import { withPartyEdit } from '../edits.ts';
import type { ListedReport } from '../report-list.ts';
import type { ReportStore } from '../report-store.ts';
import { ownSection } from '../shown-report.ts';
import { afterAskingFor } from '../transitions.ts';

const SAME_ACCIDENT_WITHIN = 12 * HOUR;

/** A report that this driver began alone on this phone, at about the time of the one they joined. */
export function findOwnStart(reports: ReportStore, occurredAt: string): ListedReport | undefined {
  return reports.list
    .getState()
    .filter(({ state, deleted }) => ['draft', 'awaiting_party_b'].includes(state) && !deleted)
    .filter(({ vehicles }) => vehicles.length === 1)
    .filter(
      (own) => Math.abs(Date.parse(own.occurredAt) - Date.parse(occurredAt)) < SAME_ACCIDENT_WITHIN,
    )
    .find(({ id }) => reports.get(id) !== null);
}

export async function bringAlong(
  context: Pick<SyncContext, 'device' | 'reports'>,
  ownId: string,
  joinedId: string,
): Promise<void> {
  const { reports } = context;
  const own = reports.get(ownId);
  if (!own) return;
  await copyOwnMedia(context, ownId, joinedId);
  reports.edit(joinedId, (joined) => ({
    ...withPartyEdit(joined, { ...ownSection(own), otherPlate: '' }),
    halfTyped: own.halfTyped,
  }));
  reports.edit(ownId, (document) => afterAskingFor(document, { kind: 'withdraw' }));
}
