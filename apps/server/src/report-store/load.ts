import type { Report, ReportView, Role } from '@tutanak/domain';
import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { prepared } from '../db/database.ts';
import { media } from '../db/schema/media.ts';
import { parties, reports } from '../db/schema/reports.ts';
import { Refusal, ReportGone } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import { whyGone } from './gone.ts';

const queries = prepared((db) => {
  const id = sql.placeholder('reportId');
  const { role, fullName, maskedId, verified, section, confirmedAt } = parties;
  const { reportId, ...mediaItem } = getTableColumns(media);
  return {
    access: db
      .select({ role, version: reports.version })
      .from(parties)
      .innerJoin(reports, eq(reports.id, parties.reportId))
      .where(and(eq(parties.reportId, id), eq(parties.userId, sql.placeholder('userId'))))
      .prepare(),
    report: db.select().from(reports).where(eq(reports.id, id)).prepare(),
    parties: db
      .select({ role, fullName, maskedId, verified, section, confirmedAt })
      .from(parties)
      .where(eq(parties.reportId, id))
      .orderBy(role)
      .prepare(),
    media: db
      .select(mediaItem)
      .from(media)
      .where(eq(reportId, id))
      .orderBy(sql`rowid`)
      .prepare(),
  };
});

/** Access follows from being a party. To anyone else the report does not exist. */
export function requireParty(
  services: Services,
  userId: string,
  reportId: string,
): { role: Role; version: number } {
  const access = queries(services.db).access.get({ reportId, userId });
  if (access) return access;
  const reason = whyGone(services, reportId, userId);
  throw reason ? new ReportGone(reason) : new Refusal('not_found');
}

export function roleOf({ db }: Services, userId: string, reportId: string): Role | undefined {
  return queries(db).access.get({ reportId, userId })?.role;
}

export function viewReport(services: Services, userId: string, reportId: string): ReportView {
  const { role } = requireParty(services, userId, reportId);
  return { ...loadReport(services, reportId), myRole: role };
}

/** Checks no access: for the server's own work. A route uses `viewReport`. */
export function loadReport({ db }: Services, reportId: string): Report {
  const row = queries(db).report.get({ reportId });
  if (!row) throw new Refusal('not_found');
  const { joinCode, joinCodeExpiresAt, ...report } = row;
  return {
    ...report,
    invite: joinCode === null ? null : { code: joinCode, expiresAt: joinCodeExpiresAt },
    parties: queries(db).parties.all({ reportId }),
    media: queries(db).media.all({ reportId }),
  };
}

/** Null for a driver who has not signed in, or whose account has been erased. */
export function userIdOfParty({ db }: Services, reportId: string, role: Role): string | null {
  const party = db
    .select({ userId: parties.userId })
    .from(parties)
    .where(isParty(reportId, role))
    .get();
  return party?.userId ?? null;
}

export function isParty(reportId: string, role: Role): SQL | undefined {
  return and(eq(parties.reportId, reportId), eq(parties.role, role));
}

export function reportExists({ db }: Services, reportId: string): boolean {
  return (
    db.select({ id: reports.id }).from(reports).where(eq(reports.id, reportId)).get() !== undefined
  );
}
