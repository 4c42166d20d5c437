import { isDeepStrictEqual } from 'node:util';
import {
  dayInIstanbul,
  implausibility,
  isInFuture,
  isOpen,
  PARTY_FIELDS,
  partyOf,
  type PartySection,
  type ReportView,
  type Role,
  type Scene,
  type SectionWrite,
} from '@tutanak/domain';
import { and, eq, lt, sql } from 'drizzle-orm';
import { placeholderFor, prepared, transact } from '../db/database.ts';
import { parties, sectionWrites } from '../db/schema/reports.ts';
import { Refusal, requirePermission } from '../http/refusal.ts';
import { recordEdit, updateReport } from '../report-store/changes.ts';
import { viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { eraseSecondDriver } from './separation.ts';

const raiseSeq = prepared((db) =>
  db
    .insert(sectionWrites)
    .values({
      reportId: sql.placeholder('reportId'),
      section: sql.placeholder('section'),
      writerId: sql.placeholder('writerId'),
      seq: sql.placeholder('seq'),
    })
    .onConflictDoUpdate({
      target: [sectionWrites.reportId, sectionWrites.section, sectionWrites.writerId],
      set: { seq: sql`excluded.seq` },
      setWhere: lt(sectionWrites.seq, sql`excluded.seq`),
    })
    .prepare(),
);

const storeSection = prepared((db) =>
  db
    .update(parties)
    .set({ section: placeholderFor(parties.section) })
    .where(
      and(
        eq(parties.reportId, sql.placeholder('reportId')),
        eq(parties.role, sql.placeholder('role')),
      ),
    )
    .prepare(),
);

export function saveScene(
  services: Services,
  userId: string,
  reportId: string,
  write: SectionWrite<Scene>,
): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    requirePermission(report, 'editScene');
    if (!admitEdit(services, report, 'scene', write)) return report;
    if (isInFuture(write.value.occurredAt, services.now())) throw new Refusal('time_in_future');

    // A correction holds its earlier guest, who has no place in a record of one's own.
    if (write.value.aloneBecause && partyOf(report, 'B')?.verified === false && !report.signing)
      eraseSecondDriver(services, report);
    updateReport(services, reportId, { scene: write.value });
    return { ...recordEdit(services, reportId), myRole: report.myRole };
  });
}

export function saveParty(
  services: Services,
  userId: string,
  reportId: string,
  write: SectionWrite<PartySection>,
): ReportView {
  return transact(services.db, () => {
    const report = viewReport(services, userId, reportId);
    if (!admitEdit(services, report, report.myRole, write)) return report;
    requirePermission(report, 'editOwnPart');
    refuseImplausibleChanges(services, report, write.value);

    storeSection(services.db).run({ reportId, role: report.myRole, section: write.value });
    return { ...recordEdit(services, reportId), myRole: report.myRole };
  });
}

/**
 * Notes the write's `seq` and says whether it is an edit. An older, repeated or unchanged write is
 * not, and succeeds even after Submit: its phone only needs to hear that nothing is left to send.
 */
function admitEdit(
  { db }: Services,
  report: ReportView,
  section: 'scene' | Role,
  { writerId, seq, value }: SectionWrite<Scene | PartySection>,
): boolean {
  const isNewest = raiseSeq(db).run({ reportId: report.id, section, writerId, seq }).changes > 0;
  const stored = section === 'scene' ? report.scene : partyOf(report, section)?.section;
  if (!isNewest || isDeepStrictEqual(value, stored)) return false;
  if (!isOpen(report)) throw new Refusal('report_closed');
  return true;
}

function refuseImplausibleChanges(
  { now }: Services,
  report: ReportView,
  section: PartySection,
): void {
  const stored = partyOf(report, report.myRole)?.section;
  const changed = PARTY_FIELDS.filter((field) => section[field] !== stored?.[field]);
  if (changed.some((field) => implausibility(field, section[field], dayInIstanbul(now())))) {
    throw new Refusal('invalid_request');
  }
}
