import { formatPlate, type FormerDriver } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Facts, Text } from '../../ui/index.ts';

export function FormerDriverCard({ driver }: { driver: FormerDriver }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="heading">{t('report.formerDriver')}</Text>
      <Facts
        facts={[
          { label: t('identity.fullName'), value: driver.fullName },
          { label: t('field.plate'), value: formatPlate(driver.plate) },
          { label: t('field.insurerName'), value: driver.insurerName },
          { label: t('field.policyNo'), value: driver.policyNo },
        ]}
      />
    </Card>
  );
}
