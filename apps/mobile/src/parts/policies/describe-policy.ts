import {
  daysLeft,
  formatDay,
  formatPlate,
  type Day,
  type InsurerPolicy,
  type PolicyStatus,
} from '@tutanak/domain';
import type { TFunction } from 'i18next';

/** `Traffic insurance · 34 DNM 101`. It can appear on a lock screen, so it has no policy number. */
export function policyName(t: TFunction, { branch, vehicle, insurerName }: InsurerPolicy): string {
  return `${t(`policies.branch.${branch}`)} · ${vehicle ? formatPlate(vehicle.plate) : insurerName}`;
}

export function timeLeft(
  t: TFunction,
  policy: InsurerPolicy,
  status: PolicyStatus,
  today: Day,
): string {
  if (status === 'upcoming') return t('policies.startsOn', { day: formatDay(policy.startDate) });
  if (status === 'expired') return t('policies.endedOn', { day: formatDay(policy.endDate) });
  const count = daysLeft(policy, today);
  if (status === 'lapsed') return t('policies.endedAgo', { count: -count });
  if (count === 0) return t('policies.endsToday');
  if (status === 'renewed') return t('policies.endsOn', { day: formatDay(policy.endDate) });
  return t('policies.toRenewal', { count });
}
