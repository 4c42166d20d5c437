import type { Coordinates, MediaKind, MediaStatus, Role } from '@tutanak/domain';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

export const media = sqliteTable(
  'media',
  {
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    id: text().notNull(),
    role: text().$type<Role>().notNull(),
    kind: text().$type<MediaKind>().notNull(),
    status: text().$type<MediaStatus>().notNull(),
    sizeBytes: integer().notNull(),
    sha256: text().notNull(),
    durationSec: real(),
    takenAt: text(),
    coordinates: text({ mode: 'json' }).$type<Coordinates>(),
    uploadedAt: text(),
  },
  (table) => [
    primaryKey({ columns: [table.reportId, table.id] }),
    // It keeps a report's items in the order of their arrival, which spares each read a sort.
    index('media_by_report').on(table.reportId),
  ],
);

/** Remembered so that a late or repeated declaration does not bring a removed item back. */
export const removedMedia = sqliteTable(
  'removed_media',
  {
    reportId: text()
      .notNull()
      .references(() => reports.id, { onDelete: 'cascade' }),
    id: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.reportId, table.id] })],
);
