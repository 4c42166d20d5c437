import { and, eq, isNotNull } from 'drizzle-orm';
import { decodeProtectedHeader } from 'jose';
import { decryptNationalId, encryptNationalId } from '../auth/national-id.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { users } from '../db/schema/users.ts';
import type { Services } from '../services.ts';

/** Gives how many numbers it moved to the newest key. */
export async function reEncrypt({ db, settings: { identityKeys } }: Services): Promise<number> {
  const [newest] = identityKeys.encryption;
  const isOld = ({ encrypted }: { encrypted: string }): boolean =>
    decodeProtectedHeader(encrypted).kid !== newest.id;
  const renewed = async (encrypted: string): Promise<string> =>
    encryptNationalId(identityKeys, await decryptNationalId(identityKeys, encrypted));

  const ofUsers = db
    .select({ id: users.id, encrypted: users.nationalIdEncrypted })
    .from(users)
    .all()
    .filter(isOld);
  for (const { id, encrypted } of ofUsers) {
    db.update(users)
      .set({ nationalIdEncrypted: await renewed(encrypted) })
      .where(eq(users.id, id))
      .run();
  }
  const ofGuests = db
    .select()
    .from(signedVersions)
    .where(isNotNull(signedVersions.guestNumberEncrypted))
    .all()
    .map(({ reportId, guestNumberEncrypted }) => ({
      reportId,
      encrypted: guestNumberEncrypted ?? '',
    }))
    .filter(isOld);
  for (const { reportId, encrypted } of ofGuests) {
    // Unless it has been delivered, and so erased, meanwhile.
    const isUnchanged = and(
      eq(signedVersions.reportId, reportId),
      eq(signedVersions.guestNumberEncrypted, encrypted),
    );
    db.update(signedVersions)
      .set({ guestNumberEncrypted: await renewed(encrypted) })
      .where(isUnchanged)
      .run();
  }
  return ofUsers.length + ofGuests.length;
}
