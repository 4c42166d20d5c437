import { summarise, type PartySection, type ReportSummary } from '@tutanak/domain';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { prepared } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';

/** Parsing whole sections would be most of the work of a long list. */
function plateIn(section: SQLiteColumn): SQL<Pick<PartySection, 'plate' | 'foreignPlate'>> {
  return sql`json_extract(${section}, '$.plate', '$.foreignPlate')`.mapWith((pair: string) => {
    const [plate, foreignPlate] = JSON.parse(pair) as [string, boolean];
    return { plate, foreignPlate };
  });
}

const reportsOfUser = prepared((db) => {
  const { id, state, version, origin, createdAt, scene } = reports;
  const partyA = alias(parties, 'party_a');
  const partyB = alias(parties, 'party_b');
  return db
    .select({
      report: { id, state, version, origin, createdAt, scene },
      plateA: plateIn(partyA.section),
      plateB: plateIn(partyB.section),
    })
    .from(parties)
    .innerJoin(reports, eq(id, parties.reportId))
    .innerJoin(partyA, and(eq(partyA.reportId, id), eq(partyA.role, 'A')))
    .leftJoin(partyB, and(eq(partyB.reportId, id), eq(partyB.role, 'B')))
    .where(eq(parties.userId, sql.placeholder('userId')))
    .orderBy(desc(createdAt))
    .prepare();
});

export function listReports({ db }: Services, userId: string): ReportSummary[] {
  return reportsOfUser(db)
    .all({ userId })
    .map(({ report, plateA, plateB }) => {
      const first = { role: 'A', section: plateA } as const;
      const drivers = plateB ? [first, { role: 'B', section: plateB } as const] : [first];
      return { ...summarise({ ...report, parties: drivers }), version: report.version };
    });
}
