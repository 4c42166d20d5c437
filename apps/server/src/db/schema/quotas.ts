import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

export const quotaUses = sqliteTable(
  'quota_uses',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    quota: text().notNull(),
    usedAt: text().notNull(),
  },
  (table) => [
    index('quota_uses_by_user').on(table.userId, table.quota, table.usedAt),
    index('quota_uses_by_time').on(table.usedAt),
  ],
);
