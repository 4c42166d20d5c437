import { randomBytes } from 'node:crypto';
import { inviteFrom, isLive, makeJoinCode, type ReportView } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { reports } from '../db/schema/reports.ts';
import { requirePermission } from '../http/refusal.ts';
import { recordProgress, updateReport } from '../report-store/changes.ts';
import { viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

/** Replaces an expired code. A live one stays, since the other driver may already hold it. */
export function renewInvite(services: Services, userId: string, reportId: string): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    requirePermission(report, 'invite');
    if (isLive(report.invite, services.now())) return report;
    replaceJoinCode(services, reportId);
    return { ...recordProgress(services, reportId), myRole: report.myRole };
  });
}

export function replaceJoinCode(services: Services, reportId: string): void {
  const { code, expiresAt } = inviteFrom(unusedJoinCode(services), services.now());
  updateReport(services, reportId, { joinCode: code, joinCodeExpiresAt: expiresAt });
}

export function unusedJoinCode(services: Services): string {
  const code = makeJoinCode(randomBytes);
  return freeJoinCode(services, code) ? code : unusedJoinCode(services);
}

/** Takes the code back from a report where it has expired. False when it is still live. */
export function freeJoinCode({ db, now }: Services, code: string): boolean {
  const holder = db.select().from(reports).where(eq(reports.joinCode, code)).get();
  if (!holder) return true;
  if (holder.joinCodeExpiresAt > now().toISOString()) return false;
  db.update(reports).set({ joinCode: null }).where(eq(reports.id, holder.id)).run();
  return true;
}
