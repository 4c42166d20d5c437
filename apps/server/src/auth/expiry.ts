import { lte } from 'drizzle-orm';
import { deleteIfAny } from '../db/database.ts';
import { sessions, signIns } from '../db/schema/sessions.ts';
import { emailCodes } from '../db/schema/users.ts';
import type { Services } from '../services.ts';

export function eraseExpiredSecrets({ db }: Services, now: Date): void {
  for (const table of [signIns, sessions, emailCodes]) {
    deleteIfAny(db, table, lte(table.expiresAt, now.toISOString()));
  }
}
