import type { Verdict } from '@tutanak/domain';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

export const submissions = sqliteTable(
  'submissions',
  {
    reportId: text()
      .primaryKey()
      .references(() => reports.id, { onDelete: 'cascade' }),
    submittedAt: text().notNull(),
    attempts: integer().notNull().default(0),
    /** Null once the insurer has answered. */
    nextAttemptAt: text(),
    /** Why the last attempt failed. It may quote the insurer's answer, so it is never logged. */
    lastFailure: text(),
    /** When the drivers are told that it is undelivered. Null once they have been, or it was answered. */
    alertAt: text(),
    insurerRef: text().unique('submissions_by_insurer_ref'),
  },
  (table) => [
    index('submissions_by_next_attempt').on(table.nextAttemptAt),
    index('submissions_by_alert').on(table.alertAt),
    index('undelivered_by_time')
      .on(table.submittedAt)
      .where(sql`next_attempt_at IS NOT NULL`),
  ],
);

/** Kept by the insurer's reference, since a verdict may arrive before its acknowledgement. */
export const verdicts = sqliteTable(
  'verdicts',
  {
    insurerRef: text().notNull(),
    /** A callback that is sent again has the same one. */
    webhookId: text().notNull().default(''),
    verdict: text({ mode: 'json' }).$type<Verdict>().notNull(),
    /** Null once a report has this reference. */
    unmatchedSince: text(),
  },
  (table) => [
    primaryKey({ columns: [table.insurerRef, table.webhookId] }),
    index('verdicts_unmatched').on(table.unmatchedSince),
  ],
);
