import { instantAfter, UNSAVED_QUERY_KEPT_FOR } from '@tutanak/domain';
import { and, eq, lte } from 'drizzle-orm';
import { deleteIfAny } from '../db/database.ts';
import { damageQueries } from '../db/schema/damage-queries.ts';
import type { Services } from '../services.ts';

export function eraseUnsavedQueries({ db }: Services, now: Date): void {
  const isDue = and(
    eq(damageQueries.saved, false),
    lte(damageQueries.queriedAt, instantAfter(now, -UNSAVED_QUERY_KEPT_FOR)),
  );
  deleteIfAny(db, damageQueries, isDue);
}
