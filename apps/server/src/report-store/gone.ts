import { hash } from 'node:crypto';
import type { GoneReason, Role } from '@tutanak/domain';
import { eq, type SQL } from 'drizzle-orm';
import { goneReports } from '../db/schema/erasures.ts';
import { parties } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';
import { reportExists } from './load.ts';

/** Call it before these parties' rows are deleted. */
export function markGone(
  { db }: Services,
  reportId: string,
  roles: readonly Role[],
  reason: GoneReason,
): void {
  const drivers = db.select().from(parties).where(eq(parties.reportId, reportId)).all();
  for (const { userId } of drivers.filter(({ role }) => roles.includes(role))) {
    db.insert(goneReports)
      .values({ reportIdHash: hashOf(reportId), userId, reason })
      .run();
  }
}

export function whyGone(
  services: Services,
  reportId: string,
  userId: string,
): GoneReason | undefined {
  const rows = services.db.select().from(goneReports).where(isAbout(reportId)).all();
  // A row loses its user when their account is erased. They may come back, with a phone that still has the report.
  const isTheirs = (row: (typeof rows)[number]): boolean =>
    row.userId === userId || (row.userId === null && !reportExists(services, reportId));
  return rows.findLast(isTheirs)?.reason;
}

export function formerUserIds({ db }: Services, reportId: string): string[] {
  return db
    .select()
    .from(goneReports)
    .where(isAbout(reportId))
    .all()
    .flatMap(({ userId }) => userId ?? []);
}

export function onceExisted({ db }: Services, reportId: string): boolean {
  return db.select().from(goneReports).where(isAbout(reportId)).get() !== undefined;
}

function isAbout(reportId: string): SQL {
  return eq(goneReports.reportIdHash, hashOf(reportId));
}

/** The id of an erased report is itself erased: the insurer knows its drivers by it. */
function hashOf(reportId: string): string {
  return hash('sha256', reportId, 'base64url');
}
