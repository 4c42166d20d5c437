import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export type MarkName = 'checked_ready' | 'erased_rows_in_wal' | 'erasure_allowed';

/** When something last happened to the server as a whole. */
export const marks = sqliteTable('marks', {
  name: text().$type<MarkName>().primaryKey(),
  at: text().notNull(),
});
