import { router } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { successorOf } from '../../reports/report-list.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';
import { SignedOutReport } from '../account/signed-out-report.tsx';

/** In place of a screen whose report is still being fetched, or is no longer this driver's. */
export function AbsentReport({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports, syncLoop, signedOutWork } = useSession();
  const gone = useStore(reports.gone, (ids) => reportId in ids);
  const ownId = useStore(reports.list, (index) => successorOf(reportId, index));
  const obstacle = useStore(syncLoop.obstacle);

  function openOwn(): void {
    router.dismissTo('/');
    router.push(`/reports/${ownId}`);
  }

  if (signedOutWork?.reports.get(reportId)) {
    return (
      <Screen title={t('report.title')}>
        <FailureNotice failure={obstacle} onRetry={() => syncLoop.runSoon()} />
        <SignedOutReport work={signedOutWork} reportId={reportId} />
      </Screen>
    );
  }
  if (gone && ownId) {
    return (
      <Screen
        title={t('report.title')}
        footer={<Button label={t('waysOut.openOwn')} onPress={openOwn} />}
      >
        <EmptyState icon={UserX} title={t('waysOut.departed')} text={t('waysOut.departedHint')} />
      </Screen>
    );
  }
  if (gone) {
    return (
      <Screen
        title={t('report.title')}
        footer={<Button label={t('common.toHome')} onPress={() => router.dismissTo('/')} />}
      >
        <EmptyState icon={FileX} title={t('report.gone')} />
      </Screen>
    );
  }
  return (
    <Screen title={t('report.title')}>
      {obstacle ? (
        <FailureNotice failure={obstacle} onRetry={() => syncLoop.runSoon()} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
