import { isOpen, type Origin } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { Notice } from '../../ui/index.ts';

export function OriginNotice({ origin }: { origin: Origin }): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const onPress = (): void => router.push(`/reports/${origin.reportId}`);

  if (origin.kind === 'correction')
    return (
      <Notice
        tone="info"
        text={t('origin.correction')}
        action={{ label: t('origin.openRejected'), onPress }}
      />
    );
  if (origin.because === 'signed')
    return (
      <Notice
        tone="info"
        text={t('origin.signed')}
        action={{ label: t('origin.openSigned'), onPress }}
      />
    );
  return (
    isOpen(report) && (
      <Notice
        tone="info"
        text={t(origin.because === 'withdrawn' ? 'origin.withdrawn' : 'origin.departure')}
      />
    )
  );
}
