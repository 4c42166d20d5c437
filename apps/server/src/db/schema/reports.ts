import type {
  ContentFormat,
  FormerDriver,
  Origin,
  Outcome,
  PartySection,
  Report,
  ReportState,
  Role,
  Scene,
  Signing,
  TimelineEntry,
} from '@tutanak/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { users } from './users.ts';

export const reports = sqliteTable(
  'reports',
  {
    id: text().primaryKey(),
    format: integer().$type<ContentFormat>().notNull().default(1),
    state: text().$type<ReportState>().notNull(),
    revision: integer().notNull(),
    version: integer().notNull(),
    lostVersions: text({ mode: 'json' }).$type<Report['lostVersions']>().notNull().default([]),
    joinCode: text().unique('reports_by_join_code'),
    joinCodeExpiresAt: text().notNull(),
    scene: text({ mode: 'json' }).$type<Scene>().notNull(),
    signing: text({ mode: 'json' }).$type<Signing>(),
    origin: text({ mode: 'json' }).$type<Origin>(),
    formerDriver: text({ mode: 'json' }).$type<FormerDriver>(),
    outcome: text({ mode: 'json' }).$type<Outcome>().notNull(),
    timeline: text({ mode: 'json' }).$type<TimelineEntry[]>().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
  },
  (table) => [index('reports_by_age').on(table.createdAt)],
);

export const parties = sqliteTable(
  'parties',
  {
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    role: text().$type<Role>().notNull(),
    // Name and masked number are copied here, because a submitted report outlives an account.
    userId: text().references(() => users.id, { onDelete: 'set null' }),
    fullName: text().notNull(),
    maskedId: text().notNull(),
    verified: integer({ mode: 'boolean' }).notNull(),
    confirmedAt: text(),
    section: text({ mode: 'json' }).$type<PartySection>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.role] }),
    index('parties_by_user').on(table.userId, table.reportId, table.role),
  ],
);

/** The highest `seq` that each phone has sent for each section. */
export const sectionWrites = sqliteTable(
  'section_writes',
  {
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    section: text().$type<'scene' | Role>().notNull(),
    writerId: text().notNull(),
    seq: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.section, table.writerId] })],
);

/** Each fingerprint that both drivers have confirmed. */
export const agreements = sqliteTable(
  'agreements',
  {
    fingerprint: text().primaryKey(),
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    agreedAt: text().notNull(),
  },
  (table) => [index('agreements_by_report').on(table.reportId)],
);
