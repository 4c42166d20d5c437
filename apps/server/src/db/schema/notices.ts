import type { Language } from '@tutanak/domain';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { MailEvent, PushEvent } from './notice-events.ts';
import { reports } from './reports.ts';
import { sessions } from './sessions.ts';
import { users } from './users.ts';

// Long ago, so that a new notice goes ahead of those that are being tried again.
const AT_ONCE = new Date(0).toISOString();

export const pushes = sqliteTable(
  'pushes',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    event: text().$type<PushEvent>().notNull(),
    /** Set once the push is sent. What is then due is a look at its receipt. */
    ticket: text(),
    attempts: integer().notNull().default(0),
    dueAt: text().notNull().default(AT_ONCE),
  },
  (table) => [
    index('pushes_by_due_time').on(table.dueAt),
    index('pushes_by_session').on(table.sessionId),
    index('pushes_by_report').on(table.reportId),
  ],
);

export const mails = sqliteTable(
  'mails',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    // Address and language are copied here, because the last mail outlives its account.
    userId: text().references(() => users.id, { onDelete: 'cascade' }),
    email: text().notNull(),
    language: text().$type<Language>().notNull(),
    reportId: text().references(() => reports.id, { onDelete: 'cascade' }),
    event: text().$type<MailEvent>().notNull(),
    queuedAt: text().notNull(),
    attempts: integer().notNull().default(0),
    dueAt: text().notNull().default(AT_ONCE),
  },
  (table) => [
    index('mails_by_due_time').on(table.dueAt),
    index('mails_by_user').on(table.userId),
    index('mails_by_report').on(table.reportId),
  ],
);
