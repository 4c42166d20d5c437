import type { Role, Signature } from '@tutanak/domain';
import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

/** The part of a signed version that is not sent with each read. The rest is `reports.signing`. */
export const signedVersions = sqliteTable('signed_versions', {
  reportId: text()
    .primaryKey()
    .references(() => reports.id, { onDelete: 'cascade' }),
  /** Of the identity number that driver B entered. Null for a visitor, and once claimed. */
  claimantHash: text(),
  signatures: text({ mode: 'json' }).$type<Record<Role, Signature>>().notNull(),
});
