import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

/** What happened to each report. Triggers refuse any change to a row, and no row names a person. */
export const history = sqliteTable(
  'history',
  {
    id: integer().primaryKey(),
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    at: text().notNull(),
    event: text().notNull(),
  },
  (table) => [index('history_by_report').on(table.reportId)],
);
