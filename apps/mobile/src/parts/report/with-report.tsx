import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { isClosed } from '../../reports/document.ts';
import { useSession } from '../../session/use-session.ts';
import { AbsentReport } from './absent-report.tsx';
import { ReportIdContext } from './use-report.ts';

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
      (document) => document !== null && isClosed(document),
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
