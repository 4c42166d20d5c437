import type { SignedVersion } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

export function loadSignedVersion({ db }: Services, reportId: string): SignedVersion {
  const row = db.select().from(signedVersions).where(eq(signedVersions.reportId, reportId)).get();
  if (!row) throw new Refusal('not_found');
  return row.version;
}
