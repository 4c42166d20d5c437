import {
  instantAfter,
  POLICIES_FRESH_FOR,
  type Instant,
  type InsurerPolicy,
  type Policy,
  type PolicyList,
} from '@tutanak/domain';
import { eq, sql } from 'drizzle-orm';
import { nationalIdOf } from '../auth/users.ts';
import { prepared, transact } from '../db/database.ts';
import { policyLists } from '../db/schema/policies.ts';
import { Refusal } from '../http/refusal.ts';
import type { PolicyAnswer } from '../insurer/lookup-replies.ts';
import type { Services } from '../services.ts';
import { followEndDates, withReminders } from './reminders.ts';

const listOfUser = prepared((db) =>
  db
    .select()
    .from(policyLists)
    .where(eq(policyLists.userId, sql.placeholder('userId')))
    .prepare(),
);

/** What the server holds, however old. It never calls the insurer. */
export function cachedPolicies(services: Services, userId: string): Policy[] {
  return readCache(services, userId)?.policies ?? [];
}

export async function currentPolicies(services: Services, userId: string): Promise<PolicyList> {
  const cached = readCache(services, userId);
  return cached && isRecent(services, cached.fetchedAt)
    ? cached
    : refreshPolicies(services, userId);
}

/** Asks the insurer now. If that fails, the cached list is the answer, and stays marked. */
export async function refreshPolicies(services: Services, userId: string): Promise<PolicyList> {
  const nationalId = await nationalIdOf(services, userId);
  const answer = await services.insurer.fetchPolicies(nationalId).catch((error: unknown) => {
    services.log.warn({ err: error, userId }, 'policies not refreshed');
    return null;
  });
  if (answer) transact(services.db, () => keepAnswer(services, userId, answer));
  else markRefreshFailed(services, userId);

  const cached = readCache(services, userId);
  if (!cached) throw new Refusal('insurer_unavailable');
  return cached;
}

function markRefreshFailed({ db }: Services, userId: string): void {
  db.update(policyLists).set({ refreshFailed: true }).where(eq(policyLists.userId, userId)).run();
}

function readCache(services: Services, userId: string): PolicyList | null {
  const list = listOfUser(services.db).get({ userId });
  if (!list) return null;
  return {
    policies: withReminders(services, userId, list.policies),
    fetchedAt: list.fetchedAt,
    refreshFailed: list.refreshFailed || list.emptySince !== null,
    ...(list.incomplete && { incomplete: true }),
  };
}

function keepAnswer(services: Services, userId: string, answer: PolicyAnswer): void {
  const { db, log } = services;
  const policies = answer.filter((policy) => policy !== null);
  const unread = answer.length - policies.length;
  if (unread > 0) log.warn({ userId, unread }, 'malformed policies left out');
  const now = services.now().toISOString();
  const before = listOfUser(db).get({ userId });

  // Every policy vanishing at once may be a fault at the insurer, so it is believed only if it lasts.
  if (policies.length === 0 && before && before.policies.length > 0) {
    const emptySince = before.emptySince ?? now;
    if (isRecent(services, emptySince)) {
      db.update(policyLists).set({ emptySince }).where(eq(policyLists.userId, userId)).run();
      return;
    }
  }

  const incomplete = unread > 0 || policies.some(lacksAnAmount);
  const list = { policies, incomplete, fetchedAt: now, emptySince: null, refreshFailed: false };
  db.insert(policyLists)
    .values({ userId, ...list })
    .onConflictDoUpdate({ target: policyLists.userId, set: list })
    .run();
  followEndDates(services, userId, policies);
}

function lacksAnAmount({ premiumKurus, coverages }: InsurerPolicy): boolean {
  return premiumKurus === null || coverages.some(({ limitKurus }) => limitKurus === null);
}

function isRecent({ now }: Services, at: Instant): boolean {
  return at > instantAfter(now(), -POLICIES_FRESH_FOR);
}
