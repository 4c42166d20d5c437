import type { DamageQuery } from '@tutanak/domain';
import { and, desc, eq, getTableColumns, type SQL } from 'drizzle-orm';
import { damageQueries } from '../db/schema/damage-queries.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

const { userId: owner, ...QUERY_COLUMNS } = getTableColumns(damageQueries);

/** Every query that is held about a user, saved or not, newest first. */
export function damageQueriesOf(services: Services, userId: string): DamageQuery[] {
  return selectQueries(services, eq(owner, userId));
}

export function savedQueries(services: Services, userId: string): DamageQuery[] {
  return selectQueries(services, savedBy(userId));
}

/** By query id. A result never changes, so these tell a phone whether its history is current. */
export function savedQueryNotes({ db }: Services, userId: string): Record<string, string> {
  const rows = db
    .select({ id: damageQueries.id, note: damageQueries.note })
    .from(damageQueries)
    .where(savedBy(userId))
    .all();
  return Object.fromEntries(rows.map(({ id, note }) => [id, note]));
}

export function readQuery(services: Services, userId: string, queryId: string): DamageQuery {
  const [query] = selectQueries(services, ownQuery(userId, queryId));
  if (!query) throw new Refusal('not_found');
  return query;
}

export function saveQuery(services: Services, userId: string, queryId: string): DamageQuery {
  services.db.update(damageQueries).set({ saved: true }).where(ownQuery(userId, queryId)).run();
  return readQuery(services, userId, queryId);
}

export function saveErasedQuery(
  services: Services,
  userId: string,
  query: DamageQuery,
): DamageQuery {
  services.db
    .insert(damageQueries)
    .values({ ...query, userId })
    .onConflictDoNothing()
    .run();
  return saveQuery(services, userId, query.id);
}

export function writeNote(
  services: Services,
  userId: string,
  queryId: string,
  note: string,
): DamageQuery {
  services.db.update(damageQueries).set({ note }).where(ownQuery(userId, queryId)).run();
  return readQuery(services, userId, queryId);
}

/** Succeeds when the query is already gone, so that a phone can repeat it. */
export function deleteQuery({ db }: Services, userId: string, queryId: string): void {
  db.delete(damageQueries).where(ownQuery(userId, queryId)).run();
}

function selectQueries({ db }: Services, which: SQL | undefined): DamageQuery[] {
  return db
    .select(QUERY_COLUMNS)
    .from(damageQueries)
    .where(which)
    .orderBy(desc(damageQueries.queriedAt))
    .all();
}

function savedBy(userId: string): SQL | undefined {
  return and(eq(owner, userId), eq(damageQueries.saved, true));
}

function ownQuery(userId: string, queryId: string): SQL | undefined {
  return and(eq(damageQueries.id, queryId), eq(owner, userId));
}
