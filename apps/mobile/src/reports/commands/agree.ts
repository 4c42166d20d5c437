import { contentOf } from '@tutanak/domain';
import { mayConfirm, maySubmit } from '../agreement.ts';
import { heldReport, type News, type ReportDocument } from '../document.ts';
import { afterAskingFor, afterRetry, withoutNews } from '../transitions.ts';
import type { CommandContext } from './context.ts';

// Both commands take the document that was on screen. If it has changed since, the server refuses.

export async function confirmReport(
  { api, reports, reportSync }: CommandContext,
  shown: ReportDocument,
): Promise<void> {
  const report = heldReport(shown);
  if (!report || !mayConfirm(shown)) return;
  // The answer notes what was confirmed. A first confirmation may count though its reply is lost.
  reports.edit(shown.id, (document) => ({
    ...document,
    confirmed: document.confirmed ?? contentOf(report),
    news: [],
  }));
  await reportSync.act(shown.id, () => api.confirm(shown.id, report.revision));
}

/** It is stored, so it goes out when the signal returns, even after a restart. */
export function submitReport({ reports, syncLoop }: CommandContext, shown: ReportDocument): void {
  const report = heldReport(shown);
  if (!report || !maySubmit(shown)) return;
  reports.edit(shown.id, (document) =>
    afterAskingFor(document, { kind: 'submit', revision: report.revision }),
  );
  syncLoop.runSoon();
}

/** "This was not me". */
export async function disputeSigning(
  { api, reportSync }: CommandContext,
  id: string,
): Promise<void> {
  await reportSync.act(id, () => api.dispute(id));
}

export function dismissNews({ reports }: CommandContext, id: string, news: News): void {
  reports.update(id, (document) => withoutNews(document, news));
}

/** Sends again what the server refused. */
export function retry({ reports, syncLoop }: CommandContext, id: string): void {
  reports.update(id, afterRetry);
  syncLoop.runSoon();
}
