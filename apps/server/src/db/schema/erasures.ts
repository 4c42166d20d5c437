import type { GoneReason } from '@tutanak/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

/** Files whose rows are gone. Noted in the same transaction, so that a crash leaves none behind. */
export const fileErasures = sqliteTable('file_erasures', {
  id: integer().primaryKey({ autoIncrement: true }),
  reportId: text().notNull(),
  /** Null for the report's whole folder. */
  mediaId: text(),
});

/** Tells a driver's phones that a report was taken from them on purpose, and not merely lost. */
export const goneReports = sqliteTable(
  'gone_reports',
  {
    reportIdHash: text().notNull(),
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    reason: text().$type<GoneReason>().notNull(),
  },
  (table) => [
    index('gone_reports_by_report').on(table.reportIdHash),
    index('gone_reports_by_user').on(table.userId),
  ],
);
