import { DAY, instantAfter, type ErrorCode } from '@tutanak/domain';
import { and, count, desc, eq, gt, lt } from 'drizzle-orm';
import { deleteIfAny } from '../db/database.ts';
import { quotaUses } from '../db/schema/quotas.ts';
import { Refusal } from '../http/refusal.ts';
import type { Services } from '../services.ts';

/** A limit per account that outlasts a restart. No window is longer than a day. */
export interface Quota {
  name: string;
  limits: { uses: number; within: number }[];
  refusal: ErrorCode;
}

export function requireQuota({ db, now }: Services, userId: string, quota: Quota): void {
  for (const { uses, within } of quota.limits) {
    const since = instantAfter(now(), -within);
    const used = db
      .select({ count: count() })
      .from(quotaUses)
      .where(
        and(
          eq(quotaUses.userId, userId),
          eq(quotaUses.quota, quota.name),
          gt(quotaUses.usedAt, since),
        ),
      )
      .get();
    if (used && used.count >= uses) throw new Refusal(quota.refusal);
  }
}

export function spendQuota({ db, now }: Services, userId: string, quota: Quota): void {
  db.insert(quotaUses).values({ userId, quota: quota.name, usedAt: now().toISOString() }).run();
}

/** For a use that failed through no fault of the user's. */
export function refundQuota({ db }: Services, userId: string, quota: Quota): void {
  const isUsers = and(eq(quotaUses.userId, userId), eq(quotaUses.quota, quota.name));
  db.delete(quotaUses).where(isUsers).orderBy(desc(quotaUses.usedAt)).limit(1).run();
}

export function eraseOldQuotaUses({ db }: Services, now: Date): void {
  deleteIfAny(db, quotaUses, lt(quotaUses.usedAt, instantAfter(now, -DAY)));
}
