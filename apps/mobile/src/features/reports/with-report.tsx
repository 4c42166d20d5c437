import { isOpen } from '@tutanak/domain';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import FileX from 'lucide-react-native/icons/file-x';
import UserX from 'lucide-react-native/icons/user-x';
import { useCallback, type ComponentType, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Button, EmptyState, FailureNotice, Loading, Screen } from '../../ui/index.ts';
import { useSession } from '../auth/use-session.ts';
import { ReportIdContext } from './use-report.ts';
import { successorOf } from './ways-out/departure.ts';

/**
 * Makes a screen about the report in its address, which is fetched if need be and kept current.
 * An `editing` screen gives way to the report's detail once the report is closed.
 */
export function withReport(Content: ComponentType, { editing = false } = {}): ComponentType {
  return function ReportScreen() {
    const { reportId } = useLocalSearchParams<{ reportId: string }>();
    const { reports, reportSync } = useSession();
    const isHere = useStore(reports.follow(reportId), (document) => document !== null);
    const closed = useStore(
      reports.follow(reportId),
      (document) => document !== null && !isOpen(document.server),
    );

    useFocusEffect(useCallback(() => reportSync.watch(reportId), [reportSync, reportId]));
    useFocusEffect(
      useCallback(() => {
        if (editing && closed) router.dismissTo(`/reports/${reportId}`);
      }, [closed, reportId]),
    );

    if (!isHere) return <AbsentReport reportId={reportId} />;
    return (
      <ReportIdContext value={reportId}>
        <Content />
      </ReportIdContext>
    );
  };
}

function AbsentReport({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const { reports, syncLoop } = useSession();
  const gone = useStore(reports.gone, (ids) => reportId in ids);
  const ownId = useStore(reports.index, (index) => successorOf(reportId, index));
  const obstacle = useStore(syncLoop.obstacle);

  function openOwn(): void {
    router.dismissTo('/');
    router.push(`/reports/${ownId}`);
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
