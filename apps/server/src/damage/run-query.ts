import { randomUUID } from 'node:crypto';
import { DAMAGE_QUERIES_A_DAY, DAY, type DamageQuery, type DamageSubject } from '@tutanak/domain';
import { transact } from '../db/database.ts';
import { damageQueries } from '../db/schema/damage-queries.ts';
import { Refusal } from '../http/refusal.ts';
import { requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';
import { nameVehicle } from './name-vehicle.ts';

const QUERY_QUOTA: Quota = {
  name: 'damage_query',
  limits: [{ uses: DAMAGE_QUERIES_A_DAY, within: DAY }],
  refusal: 'query_quota_exceeded',
};

export async function runQuery(
  services: Services,
  userId: string,
  subject: DamageSubject,
): Promise<DamageQuery> {
  const { db, insurer, now } = services;
  requireQuota(services, userId, QUERY_QUOTA);
  const { vehicle = {}, ...result } = await insurer.fetchDamage(subject).catch((cause: unknown) => {
    throw new Refusal('insurer_unavailable', { cause });
  });

  const query: DamageQuery = {
    id: randomUUID(),
    ...subject,
    decoded: nameVehicle(subject, vehicle, now()),
    result,
    queriedAt: now().toISOString(),
    saved: false,
    note: '',
  };
  transact(db, () => {
    // Only an answer counts, so other queries may have used up the quota while this one waited.
    requireQuota(services, userId, QUERY_QUOTA);
    spendQuota(services, userId, QUERY_QUOTA);
    db.insert(damageQueries)
      .values({ ...query, userId })
      .run();
  });
  return query;
}
