import type { InsurerPolicy } from '@tutanak/domain';
import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

/** The insurer's last good answer for each user, which is only ever read and replaced whole. */
export const policyLists = sqliteTable('policy_lists', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  fetchedAt: text().notNull(),
  /** Since when the insurer has been answering that there are none. */
  emptySince: text(),
  /** The last try to ask the insurer failed. */
  refreshFailed: integer({ mode: 'boolean' }).notNull().default(false),
  /** Something in the insurer's answer could not be read, and was left out. */
  incomplete: integer({ mode: 'boolean' }).notNull().default(false),
  policies: text({ mode: 'json' }).$type<InsurerPolicy[]>().notNull(),
});

/** A row for each reminder that is on. It outlasts an answer that leaves its policy out. */
export const policyReminders = sqliteTable(
  'policy_reminders',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    policyId: text().notNull(),
    /** The end date that `remindAt` was worked out from. */
    endDate: text().notNull(),
    remindAt: text(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.policyId] })],
);
