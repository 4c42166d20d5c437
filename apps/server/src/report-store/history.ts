import type { Instant } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { history } from '../db/schema/history.ts';
import type { Services } from '../services.ts';

/** `event` is read by an operator, and must hold no personal data. */
export function addToHistory({ db, now }: Services, reportId: string, event: string): void {
  db.insert(history).values({ reportId, event, at: now().toISOString() }).run();
}

export function historyOf({ db }: Services, reportId: string): { at: Instant; event: string }[] {
  return db
    .select({ at: history.at, event: history.event })
    .from(history)
    .where(eq(history.reportId, reportId))
    .orderBy(history.id)
    .all();
}
