import { sql, type SQL } from 'drizzle-orm';
import { reports } from '../db/schema/reports.ts';
import type { Services } from '../services.ts';

/**
 * After a restore, phones hold versions and revisions that the server has lost. Both numbers leap to
 * the clock's, which no phone can have seen, so that none comes round again with other content.
 */
export function leapAheadOfPhones({ db, now }: Services, which?: SQL): void {
  const { version, revision, lostVersions } = reports;
  const leapt = sql`max(${version} + 1000000, ${revision} + 1000000, CAST(${now().getTime()} AS INTEGER))`;
  db.update(reports)
    .set({
      version: leapt,
      revision: leapt,
      lostVersions: sql`json_insert(${lostVersions}, '$[#]', json_object('after', ${version}, 'before', ${leapt}))`,
    })
    .where(which)
    .run();
}
