import { eq } from 'drizzle-orm';
import { transact } from '../db/database.ts';
import { sessions } from '../db/schema/sessions.ts';
import type { Services } from '../services.ts';

export function savePushToken(services: Services, sessionId: string, pushToken: string): void {
  const { db } = services;
  transact(db, () => {
    // Whoever had this phone before may have signed out with no signal, and so still holds it.
    forgetPushToken(services, pushToken);
    db.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId)).run();
  });
}

export function forgetPushToken({ db }: Services, pushToken: string): void {
  db.update(sessions).set({ pushToken: null }).where(eq(sessions.pushToken, pushToken)).run();
}
