import { hash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import type { Instant } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { sessions } from '../db/schema/sessions.ts';
import { users } from '../db/schema/users.ts';
import type { Services } from '../services.ts';

// Deletion requests are also listed outside the database, so that a restore does not undo them.
// Each user has one file, named by a hash, that holds their latest choice.

export const DELETION_LIST = 'deletions';

interface Choice {
  wantsDeletion: boolean;
  at: Instant;
}

export function listChoice(
  { settings, now }: Services,
  userId: string,
  wantsDeletion: boolean,
): void {
  const choice: Choice = { wantsDeletion, at: now().toISOString() };
  mkdirSync(join(settings.dataDir, DELETION_LIST), { recursive: true });
  // Written elsewhere first, so that a full disk leaves no half-written entry in the list.
  const draft = join(settings.dataDir, 'choice.part');
  writeFileSync(draft, JSON.stringify(choice), { flush: true });
  renameSync(draft, join(settings.dataDir, DELETION_LIST, fileNameOf(userId)));
}

export function applyChoicesSince({ db, settings }: Services, since: Instant): void {
  const choices = readChoices(settings.dataDir);
  if (choices.size === 0) return;
  for (const { id } of db.select({ id: users.id }).from(users).all()) {
    const choice = choices.get(fileNameOf(id));
    if (!choice || choice.at < since) continue;
    db.update(users)
      .set({ deletionRequestedAt: choice.wantsDeletion ? choice.at : null })
      .where(eq(users.id, id))
      .run();
    db.delete(sessions).where(eq(sessions.userId, id)).run();
  }
}

export function forgetChoicesBefore(dataDir: string, before: Instant): void {
  for (const [name, { at }] of readChoices(dataDir)) {
    if (at < before) rmSync(join(dataDir, DELETION_LIST, name));
  }
}

function readChoices(dataDir: string): Map<string, Choice> {
  const folder = join(dataDir, DELETION_LIST);
  const names = existsSync(folder) ? readdirSync(folder) : [];
  return new Map(names.map((name) => [name, JSON.parse(readFileSync(join(folder, name), 'utf8'))]));
}

function fileNameOf(userId: string): string {
  return hash('sha256', userId);
}
