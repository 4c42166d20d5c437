import { isOpen, type Origin } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useReport } from '../../parts/report/use-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Notice } from '../../ui/index.ts';

export function OriginNotice({ origin }: { origin: Origin }): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const isAcceptedAfterAll = useStore(useSession().reports.list, (list) =>
    list.some(({ id, state }) => id === origin.reportId && state === 'accepted'),
  );
  const onPress = (): void => router.push(`/reports/${origin.reportId}`);

  if (origin.kind === 'correction' && isAcceptedAfterAll && isOpen(report)) {
    return (
      <Notice
        tone="warning"
        text={t('failure.original_accepted')}
        action={{ label: t('common.open'), onPress }}
      />
    );
  }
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
    isOpen(report) &&
    origin.because !== 'went_on' && (
      <Notice
        tone="info"
        text={t(origin.because === 'withdrawn' ? 'origin.withdrawn' : 'origin.departure')}
      />
    )
  );
}
