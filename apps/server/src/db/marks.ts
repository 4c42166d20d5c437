import type { Instant } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import type { Database } from './database.ts';
import { marks, type MarkName } from './schema/marks.ts';

export function readMark(db: Database, name: MarkName): Instant | null {
  return db.select().from(marks).where(eq(marks.name, name)).get()?.at ?? null;
}

export function setMark(db: Database, name: MarkName, at: Instant): void {
  db.insert(marks)
    .values({ name, at })
    .onConflictDoUpdate({ target: marks.name, set: { at } })
    .run();
}

export function clearMark(db: Database, name: MarkName): void {
  db.delete(marks).where(eq(marks.name, name)).run();
}
