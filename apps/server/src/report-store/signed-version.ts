import type { Report, SignedVersion } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { signedVersions } from '../db/schema/signed-versions.ts';
import type { Services } from '../services.ts';

/** Null for a report that was not signed. */
export function loadSignedVersion({ db }: Services, { id, signing }: Report): SignedVersion | null {
  if (!signing) return null;
  const row = db.select().from(signedVersions).where(eq(signedVersions.reportId, id)).get();
  if (!row) throw new Error(`Report ${id} has lost its signatures.`);

  const { notes, ...version } = signing;
  return { ...version, signatures: row.signatures };
}

export function encryptedGuestNumber({ db }: Services, reportId: string): string | null {
  return (
    db.select().from(signedVersions).where(eq(signedVersions.reportId, reportId)).get()
      ?.guestNumberEncrypted ?? null
  );
}

export function forgetGuestNumber({ db }: Services, reportId: string): void {
  db.update(signedVersions)
    .set({ guestNumberEncrypted: null })
    .where(eq(signedVersions.reportId, reportId))
    .run();
}
