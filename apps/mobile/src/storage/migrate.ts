import { fromVersion1 } from './from-version-1.ts';

/** The first takes a value from version 1 to 2, and so on. Never change one that was released. */
const MIGRATIONS = [fromVersion1];

export const STORAGE_VERSION = MIGRATIONS.length + 1;

/** Each value is migrated as it is read, so a kill can leave nothing half migrated. */
export function migrate(key: string, entry: { version?: number; value?: unknown }): unknown {
  // Version 1 stored its cached queries with no version around them.
  const { version = 1, value = entry } = entry;
  let migrated = value;
  for (const migration of MIGRATIONS.slice(version - 1)) migrated = migration(key, migrated);
  return migrated;
}
