import { formatDay, formatPhone, formatPlate, type InsurerPolicy } from '@tutanak/domain';
import type { TFunction } from 'i18next';

/** What a garage or someone who borrows the car needs. The premium is none of their business. */
export function policyAsText(t: TFunction, policy: InsurerPolicy): string {
  const { vehicle, claimsPhone } = policy;
  return [
    `${policy.insurerName} · ${t(`policies.branch.${policy.branch}`)}`,
    `${t('policies.number')}: ${policy.policyNo}`,
    `${t('policies.holder')}: ${policy.holderName}`,
    vehicle &&
      `${t('policies.vehicle')}: ${formatPlate(vehicle.plate)}, ${vehicle.make} ${vehicle.model}`,
    `${t('policies.start')}: ${formatDay(policy.startDate)}`,
    `${t('policies.end')}: ${formatDay(policy.endDate)}`,
    claimsPhone && `${t('policies.claimsLine')}: ${formatPhone(claimsPhone)}`,
  ]
    .filter(Boolean)
    .join('\n');
}
