import type { DamageQuery } from '../damage/damage-query.ts';
import type { Policy } from '../policy/policy.ts';
import type { ReportView } from '../report/report.ts';
import type { SignedVersion } from '../report/signed-version.ts';
import type { Instant } from '../time.ts';
import type { Account } from './account.ts';
import type { Profile } from './profile.ts';
import type { SavedDetails } from './saved-details.ts';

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
