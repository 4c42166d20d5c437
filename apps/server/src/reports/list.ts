import { summarise, type ReportSummary } from '@tutanak/domain';
import { and, desc, eq, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { prepared } from '../db/database.ts';
import { parties, reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';

const reportsOfUser = prepared((db) => {
  const { id, state, version, origin, createdAt, scene } = reports;
  const partyA = alias(parties, 'party_a');
  const partyB = alias(parties, 'party_b');
  return db
    .select({
      report: { id, state, version, origin, createdAt, scene },
      first: { role: partyA.role, section: partyA.section },
      second: { role: partyB.role, section: partyB.section },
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
    .map(({ report, first, second }) =>
      summarise({ ...report, parties: second ? [first, second] : [first] }),
    );
}
