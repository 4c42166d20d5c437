import type { DamageRecord, DamageSubject, DecodedChassis } from '@tutanak/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

export const damageQueries = sqliteTable(
  'damage_queries',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    inputType: text().$type<DamageSubject['inputType']>().notNull(),
    inputValue: text().notNull(),
    decoded: text({ mode: 'json' }).$type<DecodedChassis>(),
    result: text({ mode: 'json' }).$type<DamageRecord>().notNull(),
    queriedAt: text().notNull(),
    saved: integer({ mode: 'boolean' }).notNull(),
    note: text().notNull().default(''),
  },
  (table) => [
    index('damage_queries_by_user').on(table.userId, table.saved, table.queriedAt, table.id),
    index('damage_queries_by_age').on(table.saved, table.queriedAt),
  ],
);
