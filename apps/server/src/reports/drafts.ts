import {
  BLANK_SECTION,
  DAY,
  inviteFrom,
  isInFuture,
  NEWEST_FORMAT,
  type NewDraft,
  type Origin,
  type ReportView,
  type Role,
} from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { loadUser } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import { Refusal, ReportGone, requirePermission } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import { eraseReport } from '../report-store/erasure.ts';
import { whyGone } from '../report-store/gone.ts';
import { addToHistory } from '../report-store/history.ts';
import { reportExists, viewReport } from '../report-store/load.ts';
import { leapAheadOfPhones } from '../report-store/lost-versions.ts';
import type { Services } from '../services.ts';
import { freeJoinCode } from './invites.ts';

// Far above any driver's need. It also stops anyone from finding live codes by clashing with them.
export const NEW_REPORTS: Quota = {
  name: 'new_report',
  limits: [{ uses: 50, within: DAY }],
  refusal: 'report_quota_exceeded',
};

/** The phone chooses the id, so repeating the call finds the same draft. */
export function createDraft(
  services: Services,
  userId: string,
  reportId: string,
  { joinCode, scene, again }: NewDraft,
): ReportView {
  const { db, now } = services;
  return transact(db, () => {
    if (reportExists(services, reportId)) return viewReport(services, userId, reportId);
    const goneBecause = whyGone(services, reportId, userId);
    if (goneBecause && !again) throw new ReportGone(goneBecause);
    if (!again && isInFuture(scene.occurredAt, now())) throw new Refusal('time_in_future');
    requireQuota(services, userId, NEW_REPORTS);
    if (!freeJoinCode(services, joinCode)) throw new Refusal('join_code_taken');

    insertDraft(services, reportId, { joinCode, scene }, null);
    addParty(services, userId, reportId, 'A');
    if (again) leapAheadOfPhones(services, eq(reports.id, reportId));
    spendQuota(services, userId, NEW_REPORTS);
    return viewReport(services, userId, reportId);
  });
}

export function deleteDraft(services: Services, userId: string, reportId: string): void {
  requirePermission(viewReport(services, userId, reportId), 'delete');
  transact(services.db, () => eraseReport(services, reportId, 'deleted'));
}

export function insertDraft(
  services: Services,
  id: string,
  { joinCode, scene }: Omit<NewDraft, 'again'>,
  origin: Origin | null,
): void {
  const { db, now } = services;
  const createdAt = now().toISOString();
  db.insert(reports)
    .values({
      id,
      format: NEWEST_FORMAT,
      state: 'draft',
      revision: 1,
      version: 1,
      joinCode,
      joinCodeExpiresAt: inviteFrom(joinCode, now()).expiresAt,
      scene,
      origin,
      outcome: { kind: 'open' },
      timeline: [{ state: 'draft', at: createdAt }],
      createdAt,
      updatedAt: createdAt,
    })
    .run();
  addToHistory(
    services,
    id,
    origin ? `started as the ${origin.kind} of another report` : 'started',
  );
}

export function addParty(services: Services, userId: string, reportId: string, role: Role): void {
  const { fullName, maskedId } = loadUser(services, userId);
  services.db
    .insert(parties)
    .values({ reportId, role, userId, fullName, maskedId, verified: true, section: BLANK_SECTION })
    .run();
}
