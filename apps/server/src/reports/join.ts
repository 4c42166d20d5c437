import { DAY, HOUR, isLive, type JoinRequest, type Report, type ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { reports } from '../db/schema/reports.ts';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';
import { recordEdit } from './changes.ts';
import { addParty, reportExists } from './drafts.ts';
import { loadReport, userIdOfParty, viewReport } from './load.ts';

const WRONG_CODES: Quota = {
  name: 'wrong_join_code',
  limits: [
    { uses: 5, within: HOUR },
    { uses: 10, within: DAY },
  ],
  refusal: 'join_attempts_exceeded',
};

export function joinReport(services: Services, userId: string, request: JoinRequest): ReportView {
  // Driver A may still be offline. The phone keeps trying such a link, and that is no wrong guess.
  if (request.reportId && !reportExists(services, request.reportId)) {
    throw new Refusal('report_not_arrived');
  }
  // Whoever has mistyped too often can still scan: a link cannot be guessed.
  if (!request.reportId) requireQuota(services, userId, WRONG_CODES);

  const report = findInviting(services, request);
  if (report && userIdOfParty(services, report.id, 'A') === userId) throw new Refusal('own_report');
  if (report && userIdOfParty(services, report.id, 'B') === userId) {
    return viewReport(services, userId, report.id);
  }
  // Unknown, expired and full get one answer, so that a guess learns nothing.
  if (!report || report.parties.length > 1) {
    if (!request.reportId) spendQuota(services, userId, WRONG_CODES);
    throw new Refusal('join_code_invalid');
  }

  return transact(services.db, () => {
    addParty(services, userId, report.id, 'B');
    return { ...recordEdit(services, report.id), myRole: 'B' };
  });
}

function findInviting(services: Services, { code, reportId }: JoinRequest): Report | null {
  const holder = services.db
    .select({ id: reports.id })
    .from(reports)
    .where(eq(reports.joinCode, code))
    .get();
  if (!holder || (reportId && reportId !== holder.id)) return null;
  const report = loadReport(services, holder.id);
  return isLive(report.invite, services.now()) ? report : null;
}
