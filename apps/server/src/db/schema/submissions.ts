import type { Verdict } from '@tutanak/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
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
    /** When an undelivered submission is reported. Null once it has been, or has been answered. */
    alertAt: text(),
    insurerRef: text().unique('submissions_by_insurer_ref'),
  },
  (table) => [
    index('submissions_by_next_attempt').on(table.nextAttemptAt),
    index('submissions_by_alert').on(table.alertAt),
    index('submissions_by_time').on(table.submittedAt),
  ],
);

/** Kept by the insurer's reference, since a verdict may arrive before its acknowledgement. */
export const verdicts = sqliteTable('verdicts', {
  insurerRef: text().primaryKey(),
  verdict: text({ mode: 'json' }).$type<Verdict>().notNull(),
});
