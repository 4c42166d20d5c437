import type { SignedVersion } from '@tutanak/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

export const signedVersions = sqliteTable('signed_versions', {
  reportId: text()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  /** Of the identity number that driver B entered. Null for a visitor, and once claimed. */
  claimantHash: text(),
  version: text({ mode: 'json' }).$type<SignedVersion>().notNull(),
});
