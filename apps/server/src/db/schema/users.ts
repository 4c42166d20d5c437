import { PUSH_TOPICS, type Language, type PushTopic, type SavedDetails } from '@tutanak/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable(
  'users',
  {
    id: text().primaryKey(),
    nationalIdHash: text().notNull().unique('users_by_national_id'),
    nationalIdEncrypted: text().notNull(),
    maskedId: text().notNull(),
    fullName: text().notNull(),
    savedDetails: text({ mode: 'json' }).$type<SavedDetails>().notNull(),
    email: text(),
    language: text().$type<Language>().notNull().default('tr'),
    pushTopics: text({ mode: 'json' })
      .$type<PushTopic[]>()
      .notNull()
      .default([...PUSH_TOPICS]),
    createdAt: text().notNull(),
    deletionRequestedAt: text(),
    /** The phone chose it, to find out with after a lost reply whether the request arrived. */
    deletionReceipt: text(),
  },
  (table) => [
    // Each request asks this of its user. So few are in it that it stays in the processor's cache.
    uniqueIndex('users_awaiting_erasure')
      .on(table.id)
      .where(sql`deletion_requested_at IS NOT NULL`),
    index('users_by_deletion_request').on(table.deletionRequestedAt),
    index('users_by_deletion_receipt').on(table.deletionReceipt),
  ],
);

/** The latest code that each user has asked for, with the address that it went to. */
export const emailCodes = sqliteTable(
  'email_codes',
  {
    userId: text()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    codeHash: text().notNull(),
    triesLeft: integer().notNull(),
    expiresAt: text().notNull(),
  },
  (table) => [index('email_codes_by_expiry').on(table.expiresAt)],
);
