import type { Origin } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/index.ts';

export function OriginNotice({ origin }: { origin: Origin }): ReactNode {
  const { t } = useTranslation();
  const toRejected = {
    label: t('origin.openRejected'),
    onPress: () => router.push(`/reports/${origin.reportId}`),
  };
  return (
    <Notice
      tone="info"
      text={t(`origin.${origin.kind}`)}
      action={origin.kind === 'correction' ? toRejected : undefined}
    />
  );
}
