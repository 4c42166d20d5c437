import { formatDay, formatMoney, type Policy } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Facts, Section, type Fact } from '../../ui/index.ts';

export function PolicyFacts({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation();
  const { vehicle, coverages } = policy;

  function amount(kurus: number | null): string {
    return kurus === null ? t('policies.noAmount') : formatMoney(kurus);
  }
  return (
    <>
      <FactsSection
        title={t('policies.details')}
        facts={[
          { label: t('policies.holder'), value: policy.holderName },
          { label: t('policies.start'), value: formatDay(policy.startDate) },
          { label: t('policies.end'), value: formatDay(policy.endDate) },
          { label: t('policies.premium'), value: amount(policy.premiumKurus) },
        ]}
      />
      {vehicle && (
        <FactsSection
          title={t('policies.vehicle')}
          facts={[
            { label: t('policies.makeAndModel'), value: `${vehicle.make} ${vehicle.model}` },
            { label: t('common.modelYear'), value: String(vehicle.year) },
            { label: t('field.chassisNo'), value: vehicle.chassisNo ?? '' },
          ]}
        />
      )}
      {coverages.length > 0 && (
        <FactsSection
          title={t('policies.coverages')}
          facts={coverages.map(({ name, limitKurus }) => ({
            label: name,
            // A service such as towing has no sum, and "0 ₺" would read as no cover.
            value: limitKurus === 0 ? t('policies.included') : amount(limitKurus),
          }))}
        />
      )}
    </>
  );
}

function FactsSection({ title, facts }: { title: string; facts: Fact[] }): ReactNode {
  return (
    <Section title={title}>
      <Card>
        <Facts facts={facts} />
      </Card>
    </Section>
  );
}
