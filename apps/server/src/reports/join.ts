import { DAY, HOUR, isLive, type JoinRequest, type ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { reports } from '../db/schema/reports.ts';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import { recordEdit } from '../report-store/changes.ts';
import { onceExisted } from '../report-store/gone.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport, reportExists, roleOf, viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { addParty } from './drafts.ts';

const WRONG_CODES: Quota = {
  name: 'wrong_join_code',
  limits: [
    { uses: 5, within: HOUR },
    { uses: 10, within: DAY },
  ],
  refusal: 'join_attempts_exceeded',
};

// A removed driver knows the report's id, so links are limited too. They are counted apart, so that
// whoever has mistyped too often can still scan.
const WRONG_LINKS: Quota = {
  name: 'wrong_join_link',
  limits: [{ uses: 20, within: HOUR }],
  refusal: 'join_attempts_exceeded',
};

export function joinReport(services: Services, userId: string, request: JoinRequest): ReportView {
  // Driver A may still be offline. The phone keeps trying such a link, and that is no wrong guess.
  if (request.reportId && !reportExists(services, request.reportId)) {
    throw new Refusal(
      onceExisted(services, request.reportId) ? 'join_code_invalid' : 'report_not_arrived',
    );
  }
  const wrongGuesses = request.reportId ? WRONG_LINKS : WRONG_CODES;
  requireQuota(services, userId, wrongGuesses);

  const reportId = request.reportId ?? holderOfCode(services, request.code);
  const role = reportId && roleOf(services, userId, reportId);
  if (role === 'A') throw new Refusal('own_report');
  if (role) return viewReport(services, userId, reportId);

  // Unknown, expired and full get one answer, so that a guess learns nothing.
  if (!reportId || !admits(services, reportId, request.code)) {
    spendQuota(services, userId, wrongGuesses);
    throw new Refusal('join_code_invalid');
  }

  return transact(services.db, () => {
    addParty(services, userId, reportId, 'B');
    addToHistory(services, reportId, 'driver B joined');
    return { ...recordEdit(services, reportId), myRole: 'B' };
  });
}

function holderOfCode({ db }: Services, code: string): string | undefined {
  return db.select({ id: reports.id }).from(reports).where(eq(reports.joinCode, code)).get()?.id;
}

function admits(services: Services, reportId: string, code: string): boolean {
  const { invite, parties } = loadReport(services, reportId);
  return invite?.code === code && isLive(invite, services.now()) && parties.length === 1;
}
