import {
  DAY,
  HOUR,
  instantAfter,
  isSame,
  ROLES,
  withNumbersMasked,
  type Outcome,
  type Verdict,
} from '@tutanak/domain';
import { and, eq, lte, sql } from 'drizzle-orm';
import { deleteIfAny, transact } from '../db/database.ts';
import { submissions, verdicts } from '../db/schema/submissions.ts';
import { queueNotice } from '../notices/queue.ts';
import { recordOutcome } from '../report-store/changes.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

/** The insurer's callback. Every verdict is kept, and waits if its acknowledgement is late. */
export function recordVerdict(
  services: Services,
  insurerRef: string,
  webhookId: string,
  verdict: Verdict,
): void {
  const { db } = services;
  transact(db, () => {
    const { changes } = db
      .insert(verdicts)
      .values({ insurerRef, webhookId, verdict, unmatchedSince: services.now().toISOString() })
      .onConflictDoNothing()
      .run();
    const submission = db
      .select()
      .from(submissions)
      .where(eq(submissions.insurerRef, insurerRef))
      .get();
    if (changes > 0 && submission) applyVerdicts(services, submission.reportId, insurerRef);
  });
}

/** By the time of the decision, and then in order of arrival. */
export function verdictsOn({ db }: Services, insurerRef: string): Verdict[] {
  return db
    .select()
    .from(verdicts)
    .where(eq(verdicts.insurerRef, insurerRef))
    .orderBy(sql`${verdicts.verdict} ->> 'decidedAt'`, sql`rowid`)
    .all()
    .map(({ verdict }) => verdict);
}

/** Makes the latest decision the report's outcome. */
export function applyVerdicts(services: Services, reportId: string, insurerRef: string): void {
  matchVerdicts(services, reportId, insurerRef);
  const decisions = verdictsOn(services, insurerRef).filter(
    (verdict, index, all) => !saySame(verdict, all[index - 1]),
  );
  const verdict = decisions.at(-1);
  const { outcome } = loadReport(services, reportId);
  if (!verdict || (outcome.kind !== 'submitted' && outcome.kind !== 'decided')) return;

  const decided: Outcome = {
    ...outcome,
    kind: 'decided',
    verdict,
    earlier: decisions.slice(0, -1),
  };
  if (isSame(decided, outcome)) return;
  recordOutcome(services, reportId, decided);
  if (outcome.kind === 'decided' && saySame(verdict, outcome.verdict)) return;
  addToHistory(
    services,
    reportId,
    `verdict: ${verdict.status} ${JSON.stringify(verdict.faultShares)}`,
  );
  queueNotice(services, 'verdict', reportId, ROLES);
}

/** Only the report can tell which words of a reason are its drivers' numbers. */
function matchVerdicts(services: Services, reportId: string, insurerRef: string): void {
  const { db } = services;
  const { parties } = loadReport(services, reportId);
  const hasReference = eq(verdicts.insurerRef, insurerRef);
  for (const { webhookId, verdict } of db.select().from(verdicts).where(hasReference).all()) {
    const reason = verdict.reason && withNumbersMasked(verdict.reason, parties);
    db.update(verdicts)
      .set({ verdict: { ...verdict, reason }, unmatchedSince: null })
      .where(and(hasReference, eq(verdicts.webhookId, webhookId)))
      .run();
  }
}

// A verdict may overtake its acknowledgement, but not by an hour.
const UNMATCHED = { alertAfter: HOUR, keptFor: 7 * DAY };

export function unmatchedReference({ db }: Services, now: Date): string | undefined {
  return db
    .select()
    .from(verdicts)
    .where(lte(verdicts.unmatchedSince, instantAfter(now, -UNMATCHED.alertAfter)))
    .get()?.insurerRef;
}

export function eraseUnmatchedVerdicts({ db }: Services, now: Date): void {
  deleteIfAny(db, verdicts, lte(verdicts.unmatchedSince, instantAfter(now, -UNMATCHED.keptFor)));
}

function saySame(one: Verdict, other: Verdict | undefined): boolean {
  return other !== undefined && isSame(one, { ...other, decidedAt: one.decidedAt });
}
