import type {
  Account,
  DamageQuery,
  Instant,
  Policy,
  Profile,
  ReportView,
  SavedDetails,
  SignedVersion,
} from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { accountOf, loadUser } from '../auth/users.ts';
import { damageQueriesOf } from '../damage/queries.ts';
import { parties } from '../db/schema/reports.ts';
import { sessions } from '../db/schema/sessions.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { cachedPolicies } from '../policies/cache.ts';
import type { Services } from '../services.ts';
import { loadProfile } from './profile.ts';
import { reportsOf } from './reports-of.ts';

export interface DataExport {
  exportedAt: Instant;
  account: Account & Profile & { createdAt: Instant };
  savedDetails: SavedDetails;
  signIns: { expiresAt: Instant; getsPushes: boolean }[];
  reports: ReportView[];
  signedVersions: SignedVersion[];
  policies: Policy[];
  damageQueries: DamageQuery[];
}

/** It ends up in a file that is passed around, so it holds no token and no full identity number. */
export function exportData(services: Services, userId: string): DataExport {
  const { db, now } = services;
  const user = loadUser(services, userId);
  const signIns = db.select().from(sessions).where(eq(sessions.userId, userId)).all();
  const signed = db
    .select({ version: signedVersions.version })
    .from(parties)
    .innerJoin(signedVersions, eq(signedVersions.reportId, parties.reportId))
    .where(eq(parties.userId, userId))
    .all();

  return {
    exportedAt: now().toISOString(),
    account: { ...accountOf(user), ...loadProfile(services, userId), createdAt: user.createdAt },
    savedDetails: user.savedDetails,
    signIns: signIns.map(({ expiresAt, pushToken }) => ({
      expiresAt,
      getsPushes: pushToken !== null,
    })),
    reports: reportsOf(services, userId),
    signedVersions: signed.map(({ version }) => version),
    policies: cachedPolicies(services, userId),
    damageQueries: damageQueriesOf(services, userId),
  };
}
