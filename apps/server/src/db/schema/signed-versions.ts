import type { Role, Signature } from '@tutanak/domain';
import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { reports } from './reports.ts';

/** The part of a signed version that is not sent with each read. The rest is `reports.signing`. */
export const signedVersions = sqliteTable(
  'signed_versions',
  {
    reportId: text()
      .primaryKey()
      .references(() => reports.id, { onDelete: 'cascade' }),
    /** Finds the guest's account. Null for a visitor, and once it has. */
    guestIdHash: text('claimant_hash'),
    /** The guest's identity or passport number, until the insurer has it. */
    guestNumberEncrypted: text(),
    signatures: text({ mode: 'json' }).$type<Record<Role, Signature>>().notNull(),
  },
  (table) => [index('signed_versions_by_guest').on(table.guestIdHash)],
);
