import { contentOf, type ReportView } from '@tutanak/domain';
import type { Session } from '../../session/session.ts';

/** Confirms the report as it was shown. If it has changed since, the server refuses. */
export async function confirmReport(
  { api, reports, reportSync }: Session,
  shown: ReportView,
): Promise<void> {
  const { id, revision } = shown;
  // Noted first, since the confirmation may count even though its reply is lost.
  reports.edit(id, (document) => ({ ...document, confirmed: contentOf(shown) }));
  await reportSync.act(id, () =>
    api.send<ReportView>('POST', `/v1/reports/${id}/confirmation`, { revision }),
  );
}

/** The request is stored, so it goes out when the signal returns, even after a restart. */
export function submitReport({ reports, syncLoop }: Session, { id, revision }: ReportView): void {
  reports.edit(id, (document) => ({ ...document, request: { kind: 'submit', revision } }));
  syncLoop.runSoon();
}
