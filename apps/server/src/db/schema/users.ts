import type { SavedDetails } from '@tutanak/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const users = sqliteTable('users', {
  id: text().primaryKey(),
  nationalIdHash: text().notNull().unique('users_by_national_id'),
  nationalIdEncrypted: text().notNull(),
  maskedId: text().notNull(),
  fullName: text().notNull(),
  savedDetails: text({ mode: 'json' }).$type<SavedDetails>().notNull(),
  createdAt: text().notNull(),
  deletionRequestedAt: text(),
});
