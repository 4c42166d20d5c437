import type { ServiceInfo } from '@tutanak/domain';
import type { TFunction } from 'i18next';

/** "for 10 years". The operator sets the figure, so a phone that was never online goes without. */
export function retentionPeriod(t: TFunction, info: ServiceInfo | undefined): string {
  return info ? t('privacy.years', { years: info.retentionYears }) : t('privacy.legalPeriod');
}
