import {
  BLANK_SECTION,
  DAY,
  HOUR,
  isLive,
  isOpen,
  isSame,
  isSameAccident,
  isSameName,
  partyOf,
  type JoinRequest,
  type Report,
  type ReportView,
} from '@tutanak/domain';
import { and, eq, inArray } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import { recordEdit, updateParty, updateReport } from '../report-store/changes.ts';
import { onceExisted } from '../report-store/gone.ts';
import { addToHistory } from '../report-store/history.ts';
import {
  loadReport,
  reportExists,
  roleOf,
  userIdOfParty,
  viewReport,
} from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { addParty } from './drafts.ts';
import { eraseSecondDriver } from './separation.ts';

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

  // Each has scanned the other. The first join has already brought them together, in the caller's report.
  const together = reportId && findReportTogether(services, userId, reportId);
  if (together) return viewReport(services, userId, together);

  // Unknown, expired and full get one answer, so that a guess learns nothing.
  if (!reportId || !admits(services, reportId, request.code)) {
    spendQuota(services, userId, wrongGuesses);
    throw new Refusal('join_code_invalid');
  }

  return transact(services.db, () => {
    takeSecondPlace(services, userId, loadReport(services, reportId));
    addToHistory(services, reportId, 'driver B joined');
    return { ...recordEdit(services, reportId), myRole: 'B' };
  });
}

/** Undoes a join that its driver has called off, as long as they have written nothing. */
export function cancelJoin(services: Services, userId: string, request: JoinRequest): void {
  const reportId = request.reportId ?? holderOfCode(services, request.code);
  if (!reportId || roleOf(services, userId, reportId) !== 'B') return;
  const report = loadReport(services, reportId);
  const hasWritten =
    !isSame(partyOf(report, 'B')?.section, BLANK_SECTION) ||
    report.media.some(({ role }) => role === 'B');
  if (!isOpen(report) || hasWritten) return;
  transact(services.db, () => {
    eraseSecondDriver(services, report);
    recordEdit(services, reportId);
  });
}

/** A correction may hold what a guest entered. That stays only if the guest is who joins. */
function takeSecondPlace(services: Services, userId: string, report: Report): void {
  const { fullName, maskedId } = loadUser(services, userId);
  const guest = partyOf(report, 'B');
  if (guest?.maskedId === maskedId && isSameName(guest.fullName, fullName)) {
    return updateParty(services, report.id, 'B', { userId, fullName, verified: true });
  }
  if (guest) eraseSecondDriver(services, report);
  addParty(services, userId, report.id, 'B');
  // What A kept of an earlier driver is not this one's to see.
  updateReport(services, report.id, { formerDriver: null });
  const first = partyOf(report, 'A');
  if (first)
    updateParty(services, report.id, 'A', { section: { ...first.section, otherPlate: '' } });
}

/** The caller's own open report of the same accident, which the scanned report's driver A has joined. */
function findReportTogether(
  services: Services,
  userId: string,
  scannedId: string,
): string | undefined {
  const otherUserId = userIdOfParty(services, scannedId, 'A');
  const { occurredAt } = loadReport(services, scannedId).scene;
  return services.db
    .select({ id: reports.id, scene: reports.scene })
    .from(parties)
    .innerJoin(reports, eq(reports.id, parties.reportId))
    .where(
      and(
        eq(parties.userId, userId),
        eq(parties.role, 'A'),
        inArray(reports.state, ['awaiting_party_b', 'awaiting_confirm']),
      ),
    )
    .all()
    .filter(({ scene }) => isSameAccident(scene.occurredAt, occurredAt))
    .find(({ id }) => otherUserId !== null && userIdOfParty(services, id, 'B') === otherUserId)?.id;
}

function holderOfCode({ db }: Services, code: string): string | undefined {
  return db.select({ id: reports.id }).from(reports).where(eq(reports.joinCode, code)).get()?.id;
}

function admits(services: Services, reportId: string, code: string): boolean {
  const report = loadReport(services, reportId);
  const { invite, scene } = report;
  if (scene.aloneBecause) return false;
  return invite?.code === code && isLive(invite, services.now()) && !partyOf(report, 'B')?.verified;
}
