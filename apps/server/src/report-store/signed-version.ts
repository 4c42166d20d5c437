import type { Report, SignedVersion } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { signedVersions } from '../db/schema/signed-versions.ts';
import type { Services } from '../services.ts';

/** Null for a report that was not signed. */
export function loadSignedVersion({ db }: Services, { id, signing }: Report): SignedVersion | null {
  if (!signing) return null;
  const row = db.select().from(signedVersions).where(eq(signedVersions.reportId, id)).get();
  if (!row) throw new Error(`Report ${id} has lost its signatures.`);

  const { content, fingerprint, signedAt } = signing;
  return { content, fingerprint, signedAt, signatures: row.signatures };
}
