import { awaitsSending, hasConfirmed, isOpen, otherRole, type ReportView } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { Refusal, requirePermission } from '../http/refusal.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordOutcome, recordProgress, updateParty } from '../report-store/changes.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport, reportExists, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { queueSubmission } from '../submissions/queue.ts';
import { keepUnsignedWork } from './guest.ts';
import { sendAsSigned } from './send-as-signed.ts';

export function confirmReport(
  services: Services,
  userId: string,
  reportId: string,
  revision: number,
): ReportView {
  return transact(services.db, () => {
    const report = viewRevision(services, userId, reportId, revision);
    const { myRole } = report;
    if (hasConfirmed(report, myRole)) return report;
    requirePermission(report, 'editOwnPart');
    requirePermission(report, 'confirm');

    updateParty(services, reportId, myRole, { confirmedAt: services.now().toISOString() });
    addToHistory(services, reportId, `driver ${myRole} confirmed revision ${revision}`);
    if (!hasConfirmed(report, otherRole(myRole))) {
      queueNotice(services, 'confirmation_needed', reportId, [otherRole(myRole)]);
    }
    return { ...recordProgress(services, reportId), myRole };
  });
}

/** Freezes the report and queues its one submission. A second Submit finds that done. */
export function submitReport(
  services: Services,
  userId: string,
  reportId: string,
  revision: number,
): ReportView {
  return transact(services.db, () => {
    const report = viewRevision(services, userId, reportId, revision);
    if (!isOpen(report)) return report;
    requirePermission(report, 'submit');

    if (report.signing && awaitsSending(report)) {
      keepUnsignedWork(services, report, 'A', report.signing.content);
      return { ...sendAsSigned(services, report, report.signing), myRole: report.myRole };
    }

    if (correctsAcceptedReport(services, report)) throw new Refusal('original_accepted');

    const submittedAt = services.now().toISOString();
    queueSubmission(services, reportId, submittedAt);
    addToHistory(services, reportId, `driver ${report.myRole} submitted`);
    const submitting = recordOutcome(services, reportId, { kind: 'submitting', submittedAt });
    return { ...submitting, myRole: report.myRole };
  });
}

/** A rejection can be revised while its correction is being made. */
function correctsAcceptedReport(services: Services, { origin }: ReportView): boolean {
  return (
    origin?.kind === 'correction' &&
    reportExists(services, origin.reportId) &&
    loadReport(services, origin.reportId).state === 'accepted'
  );
}

function viewRevision(
  services: Services,
  userId: string,
  reportId: string,
  revision: number,
): ReportView {
  const report = viewReport(services, userId, reportId);
  if (report.state === 'withdrawn') throw new Refusal('report_closed');
  if (report.revision !== revision) throw new Refusal('stale_revision');
  return report;
}
