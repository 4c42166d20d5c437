import {
  deriveState,
  fingerprintOf,
  timelineUpTo,
  type Outcome,
  type Report,
  type Role,
} from '@tutanak/domain';
import { and, eq, sql } from 'drizzle-orm';
import { agreements, parties, reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';
import { loadReport } from './load.ts';

// Whatever writes to a report ends its transaction with one of the three `record` functions.

/** After a change of content: nobody has read the new revision, so nobody has confirmed it. */
export function recordEdit(services: Services, reportId: string): Report {
  const { db } = services;
  db.update(parties).set({ confirmedAt: null }).where(eq(parties.reportId, reportId)).run();
  db.update(reports)
    .set({ revision: sql`${reports.revision} + 1` })
    .where(eq(reports.id, reportId))
    .run();
  return recordProgress(services, reportId);
}

export function recordOutcome(services: Services, reportId: string, outcome: Outcome): Report {
  services.db
    .update(reports)
    .set({ outcome, joinCode: null })
    .where(eq(reports.id, reportId))
    .run();
  return recordProgress(services, reportId);
}

/** After a change that phones must hear of, but that leaves confirmations standing. */
export function recordProgress(services: Services, reportId: string): Report {
  const report = loadReport(services, reportId);
  const updatedAt = services.now().toISOString();
  const state = deriveState(report);
  const timeline = timelineUpTo(report.timeline, state, updatedAt);
  const progress = { state, timeline, updatedAt, version: report.version + 1 };
  services.db.update(reports).set(progress).where(eq(reports.id, reportId)).run();
  keepAgreement(services, report);
  return { ...report, ...progress };
}

export function updateParty(
  { db }: Services,
  reportId: string,
  role: Role,
  change: Partial<typeof parties.$inferInsert>,
): void {
  db.update(parties)
    .set(change)
    .where(and(eq(parties.reportId, reportId), eq(parties.role, role)))
    .run();
}

function keepAgreement({ db }: Services, report: Report): void {
  const [, agreedAt] = report.parties.flatMap(({ confirmedAt }) => confirmedAt ?? []).sort();
  if (!agreedAt) return;
  db.insert(agreements)
    .values({ fingerprint: fingerprintOf(report), reportId: report.id, agreedAt })
    .onConflictDoNothing()
    .run();
}
