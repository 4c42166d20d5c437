import {
  agreedFingerprint,
  deriveState,
  laterOf,
  NEWEST_FORMAT,
  timelineUpTo,
  type Outcome,
  type Report,
  type Role,
} from '@tutanak/domain';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { placeholderFor, prepared } from '../db/database.ts';
import { agreements, parties, reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';
import { addToHistory } from './history.ts';
import { isParty, loadReport } from './load.ts';

const updates = prepared((db) => {
  const reportId = sql.placeholder('reportId');
  return {
    clearConfirmations: db
      .update(parties)
      .set({ confirmedAt: null })
      .where(and(eq(parties.reportId, reportId), isNotNull(parties.confirmedAt)))
      .prepare(),
    progress: db
      .update(reports)
      .set({
        format: placeholderFor(reports.format),
        state: placeholderFor(reports.state),
        timeline: placeholderFor(reports.timeline),
        revision: placeholderFor(reports.revision),
        version: placeholderFor(reports.version),
        updatedAt: placeholderFor(reports.updatedAt),
      })
      .where(eq(reports.id, reportId))
      .prepare(),
  };
});

// Whatever writes to a report ends its transaction with one of the three `record` functions.

/** After a change of content: nobody has read the new revision, so nobody has confirmed it. */
export function recordEdit(services: Services, reportId: string): Report {
  const cleared = updates(services.db).clearConfirmations.run({ reportId });
  if (cleared.changes > 0) addToHistory(services, reportId, 'an edit cleared the confirmations');
  const report = loadReport(services, reportId);
  return advance(services, { ...report, format: NEWEST_FORMAT, revision: report.revision + 1 });
}

export function recordOutcome(services: Services, reportId: string, outcome: Outcome): Report {
  updateReport(services, reportId, { outcome, joinCode: null });
  return recordProgress(services, reportId);
}

/** After a change that phones must hear of, but that leaves confirmations standing. */
export function recordProgress(services: Services, reportId: string): Report {
  return advance(services, loadReport(services, reportId));
}

function advance(services: Services, report: Report): Report {
  const updatedAt = services.now().toISOString();
  const state = deriveState(report);
  const timeline = timelineUpTo(report.timeline, state, updatedAt);
  const advanced = { ...report, state, timeline, updatedAt, version: report.version + 1 };
  updates(services.db).progress.run({ ...advanced, reportId: report.id });
  if (state !== report.state) addToHistory(services, report.id, `state: ${state}`);
  const fingerprint = agreedFingerprint(report);
  if (fingerprint) keepAgreement(services, report, fingerprint);
  return advanced;
}

export function updateReport(
  { db }: Services,
  reportId: string,
  change: Partial<typeof reports.$inferInsert>,
): void {
  db.update(reports).set(change).where(eq(reports.id, reportId)).run();
}

export function updateParty(
  { db }: Services,
  reportId: string,
  role: Role,
  change: Partial<typeof parties.$inferInsert>,
): void {
  db.update(parties).set(change).where(isParty(reportId, role)).run();
}

function keepAgreement({ db }: Services, report: Report, fingerprint: string): void {
  const confirmationTimes = report.parties.map(({ confirmedAt }) => confirmedAt ?? '');
  const agreedAt = confirmationTimes.reduce(laterOf);
  db.insert(agreements)
    .values({ fingerprint, reportId: report.id, agreedAt })
    .onConflictDoNothing()
    .run();
}
