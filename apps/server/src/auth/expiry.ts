import { lte } from 'drizzle-orm';
import { sessions, signIns } from '../db/schema/sessions.ts';
import { emailCodes } from '../db/schema/users.ts';
import type { Services } from '../services.ts';

export function eraseExpiredSecrets({ db }: Services, now: Date): void {
  for (const table of [signIns, sessions, emailCodes]) {
    const hasExpired = lte(table.expiresAt, now.toISOString());
    // Read first, since a delete takes the write lock even when it finds nothing.
    if (db.select().from(table).where(hasExpired).get()) db.delete(table).where(hasExpired).run();
  }
}
