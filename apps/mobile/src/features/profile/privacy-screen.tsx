import { DAYS_UNTIL_ERASURE } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServiceInfo } from '../../parts/account/use-service-info.ts';
import { Card, Screen, Section, Text } from '../../ui/index.ts';
import { retentionPeriod } from './retention-period.ts';
import { SupportSection } from './support-section.tsx';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  const period = retentionPeriod(t, useServiceInfo().data);
  const parts = t('privacy.parts', { returnObjects: true, days: DAYS_UNTIL_ERASURE, period });
  return (
    <Screen title={t('auth.privacy')}>
      <Text>{t('privacy.summary')}</Text>
      {parts.map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          <Card>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph}>{paragraph}</Text>
            ))}
          </Card>
        </Section>
      ))}
      <SupportSection />
    </Screen>
  );
}
