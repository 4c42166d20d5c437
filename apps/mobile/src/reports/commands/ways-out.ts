import { may } from '@tutanak/domain';
import type { ReportDocument } from '../document.ts';
import { shownReport } from '../shown-report.ts';
import { afterAskingFor } from '../transitions.ts';
import type { CommandContext } from './context.ts';
import { discardHandover } from './one-phone.ts';

/** How the driver can end the report alone, if they can. */
export function wayToEnd(document: ReportDocument): 'delete' | 'withdraw' | null {
  const report = shownReport(document);
  if (document.ending?.kind === 'withdraw') return null;
  if (may(report, 'delete')) return 'delete';
  return may(report, 'withdraw') ? 'withdraw' : null;
}

export async function endReport(
  context: CommandContext,
  id: string,
  kind: 'delete' | 'withdraw',
): Promise<void> {
  await discardHandover(context, id);
  context.reports.edit(id, (document) => afterAskingFor(document, { kind }));
}

/** A removes B, or B leaves. */
export async function separate(
  { api, reportSync, syncLoop }: CommandContext,
  id: string,
): Promise<void> {
  await reportSync.act(id, () => api.separate(id));
  // B's phone now finds the report gone, just as if B had been removed.
  await syncLoop.run();
}
