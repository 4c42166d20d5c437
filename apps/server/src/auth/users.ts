import { maskId, NO_SAVED_DETAILS, type Account } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { users } from '../db/schema/users.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';
import type { Identity } from './auth-provider.ts';
import { decryptNationalId, encryptNationalId, hashNationalId, userIdFor } from './national-id.ts';

export type User = typeof users.$inferSelect;

/** Gives the user's id. Each sign-in brings the name and the encryption key up to date. */
export async function saveUser(
  { db, settings, now }: Services,
  { nationalId, fullName }: Identity,
): Promise<string> {
  const nationalIdEncrypted = await encryptNationalId(settings.identityKeys, nationalId);
  const user = db
    .insert(users)
    .values({
      id: userIdFor(settings.identityKeys, nationalId),
      nationalIdHash: hashNationalId(settings.identityKeys, nationalId),
      nationalIdEncrypted,
      maskedId: maskId(nationalId),
      fullName,
      savedDetails: NO_SAVED_DETAILS,
      createdAt: now().toISOString(),
    })
    .onConflictDoUpdate({ target: users.nationalIdHash, set: { fullName, nationalIdEncrypted } })
    .returning({ id: users.id })
    .get();
  return user.id;
}

export function loadUser({ db }: Services, userId: string): User {
  const user = db.select().from(users).where(eq(users.id, userId)).get();
  if (!user) throw new Refusal('unauthenticated');
  return user;
}

export function updateUser({ db }: Services, userId: string, change: Partial<User>): void {
  db.update(users).set(change).where(eq(users.id, userId)).run();
}

export function accountOf({ id, fullName, maskedId, deletionRequestedAt }: User): Account {
  return { id, fullName, maskedId, deletionRequestedAt };
}

/** The full number, which goes to the insurer and nowhere else. */
export function nationalIdOf(services: Services, userId: string): Promise<string> {
  const { nationalIdEncrypted } = loadUser(services, userId);
  return decryptNationalId(services.settings.identityKeys, nationalIdEncrypted);
}
