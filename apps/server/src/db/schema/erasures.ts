import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

/** Files whose rows are gone. Noted in the same transaction, so that a crash leaves none behind. */
export const fileErasures = sqliteTable('file_erasures', {
  id: integer().primaryKey({ autoIncrement: true }),
  reportId: text().notNull(),
  /** Null for the report's whole folder. */
  mediaId: text(),
});

/** Reports that were never submitted, and outlive an account because both drivers signed them. */
export const keptReports = sqliteTable(
  'kept_reports',
  {
    reportId: text()
      .primaryKey()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** When the retention period began. */
    since: text().notNull(),
  },
  (table) => [index('kept_reports_by_time').on(table.since)],
);
