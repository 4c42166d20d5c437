import { compactCode, insurerRefOf, parsePlate, type Report } from '@tutanak/domain';
import { eq, sql } from 'drizzle-orm';
import { hashNationalId } from '../auth/national-id.ts';
import type { User } from '../auth/users.ts';
import { parties } from '../db/schema/reports.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { submissions } from '../db/schema/submissions.ts';
import { users } from '../db/schema/users.ts';
import { historyOf } from '../report-store/history.ts';
import { loadReport, reportExists } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { verdictsOn } from '../submissions/verdicts.ts';

export function findReports(services: Services, typed: string): string {
  const ids = new Set(idsMatching(services, typed.trim()));
  if (ids.size === 0) throw new Error('No report matches.');
  return Array.from(ids, (id) => describe(services, loadReport(services, id))).join('\n\n');
}

function idsMatching(services: Services, typed: string): string[] {
  const { db } = services;
  if (reportExists(services, typed.toLowerCase())) return [typed.toLowerCase()];
  const byReference = db
    .select()
    .from(submissions)
    .where(sql`${submissions.insurerRef} = ${typed} COLLATE NOCASE`)
    .all();

  // No index serves this. It reads every party, which keeps no driver waiting.
  const plate = parsePlate(typed);
  const hasPlate = sql`replace(replace(${parties.section} ->> 'plate', ' ', ''), '-', '') = ${plate.ok ? plate.value : compactCode(typed)}`;
  const byPlate =
    typed === ''
      ? []
      : db.select({ reportId: parties.reportId }).from(parties).where(hasPlate).all();

  const user = findUser(services, typed);
  const byPerson = user ? db.select().from(parties).where(eq(parties.userId, user.id)).all() : [];
  const guestIdHash = hashNationalId(services.settings.identityKeys, compactCode(typed));
  const byGuest = db
    .select()
    .from(signedVersions)
    .where(eq(signedVersions.guestIdHash, guestIdHash))
    .all();
  return [...byReference, ...byPlate, ...byPerson, ...byGuest].map(({ reportId }) => reportId);
}

export function findUser({ db, settings }: Services, typed: string): User | undefined {
  const nationalIdHash = hashNationalId(settings.identityKeys, compactCode(typed));
  return db.select().from(users).where(eq(users.nationalIdHash, nationalIdHash)).get();
}

function describe(services: Services, report: Report): string {
  const insurerRef = insurerRefOf(report);
  return [
    `Report ${report.id}: ${report.state}, reference ${insurerRef ?? 'none'}`,
    ...report.parties.map(
      ({ role, maskedId, section }) => `Driver ${role}: ${maskedId}, ${section.plate}`,
    ),
    ...(insurerRef ? verdictsOn(services, insurerRef) : []).map(
      (verdict) => `Verdict: ${JSON.stringify(verdict)}`,
    ),
    ...report.lostVersions.map(({ after }) => `Restored to version ${after}`),
    ...historyOf(services, report.id).map(({ at, event }) => `${at}  ${event}`),
  ].join('\n');
}
