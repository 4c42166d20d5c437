import { instantAfter, UNSAVED_QUERY_KEPT_FOR } from '@tutanak/domain';
import { and, eq, lte } from 'drizzle-orm';
import { damageQueries } from '../db/schema/damage-queries.ts';
import type { Services } from '../services.ts';

export function eraseUnsavedQueries({ db }: Services, now: Date): void {
  const isDue = and(
    eq(damageQueries.saved, false),
    lte(damageQueries.queriedAt, instantAfter(now, -UNSAVED_QUERY_KEPT_FOR)),
  );
  // A delete takes the write lock even when it finds nothing, and nearly always there is nothing.
  const due = db.select({ id: damageQueries.id }).from(damageQueries).where(isDue).get();
  if (due) db.delete(damageQueries).where(isDue).run();
}
