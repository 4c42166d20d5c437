import { lte } from 'drizzle-orm';
import { sessions, signIns } from '../db/schema/sessions.ts';
import type { Services } from '../services.ts';

export function eraseExpiredSignIns({ db }: Services, now: Date): void {
  db.delete(signIns).where(lte(signIns.expiresAt, now.toISOString())).run();
  db.delete(sessions).where(lte(sessions.expiresAt, now.toISOString())).run();
}
