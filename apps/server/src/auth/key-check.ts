import type { Database } from '../db/database.ts';
import { users } from '../db/schema/users.ts';
import { decryptNationalId, hashNationalId, type IdentityKeys } from './national-id.ts';

/** With the wrong hash key nothing would fail: every driver would silently get an empty account. */
export async function keysFitDatabase(keys: IdentityKeys, db: Database): Promise<boolean> {
  const user = db.select().from(users).limit(1).get();
  if (!user) return true;
  return decryptNationalId(keys, user.nationalIdEncrypted).then(
    (nationalId) => hashNationalId(keys, nationalId) === user.nationalIdHash,
    () => false,
  );
}
