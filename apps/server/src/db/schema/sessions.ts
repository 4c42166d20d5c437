import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

/** A visit to the sign-in service. It gains a user and a one-time code when the visitor returns. */
export const signIns = sqliteTable(
  'sign_ins',
  {
    state: text().primaryKey(),
    providerSecret: text().notNull(),
    codeChallenge: text().notNull(),
    redirectUri: text().notNull(),
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    codeHash: text().unique('sign_ins_by_code'),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('sign_ins_by_expiry').on(table.expiresAt),
    index('sign_ins_by_user').on(table.userId),
  ],
);

export const sessions = sqliteTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    refreshTokenHash: text().notNull(),
    pushToken: text().unique('sessions_by_push_token'),
    expiresAt: text().notNull(),
  },
  (table) => [
    index('sessions_by_user').on(table.userId),
    index('sessions_by_expiry').on(table.expiresAt),
  ],
);
