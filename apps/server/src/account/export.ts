import type { DataExport } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { accountOf, loadUser } from '../auth/users.ts';
import { damageQueriesOf } from '../damage/queries.ts';
import { sessions } from '../db/schema/sessions.ts';
import { cachedPolicies } from '../policies/cache.ts';
import { loadSignedVersion } from '../report-store/signed-version.ts';
import type { Services } from '../services.ts';
import { loadProfile } from './profile.ts';
import { reportsOf } from './reports-of.ts';

/** The file gets passed around, so it holds no token, join code or full identity number. */
export function exportData(services: Services, userId: string): DataExport {
  const { db, now } = services;
  const user = loadUser(services, userId);
  const signIns = db.select().from(sessions).where(eq(sessions.userId, userId)).all();
  const reports = reportsOf(services, userId);

  return {
    exportedAt: now().toISOString(),
    account: { ...accountOf(user), ...loadProfile(services, userId), createdAt: user.createdAt },
    savedDetails: user.savedDetails,
    signIns: signIns.map(({ expiresAt, pushToken }) => ({
      expiresAt,
      getsPushes: pushToken !== null,
    })),
    reports: reports.map((report) => ({ ...report, invite: null })),
    signedVersions: reports.flatMap((report) => loadSignedVersion(services, report) ?? []),
    policies: cachedPolicies(services, userId),
    damageQueries: damageQueriesOf(services, userId),
  };
}
