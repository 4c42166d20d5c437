import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, type ComponentType } from 'react';
import { useStore } from 'zustand';
import { isClosed } from '../../reports/shown-report.ts';
import type { Step } from '../../reports/steps.ts';
import { useSession } from '../../session/use-session.ts';
import { AbsentReport } from './absent-report.tsx';
import { StepProgress } from './step-progress.tsx';
import { ReportIdContext } from './use-report.ts';

interface ReportScreenOptions {
  /** Shows how far along the driver is. */
  step?: Step;
  /** The screen gives way to the report's overview once the report is closed. Every step does. */
  editing?: boolean;
}

/** Makes a screen about the report in its address, which is fetched if need be and kept current. */
export function withReport(
  Content: ComponentType,
  { step, editing = step !== undefined }: ReportScreenOptions = {},
): ComponentType {
  return function ReportScreen() {
    const { reportId } = useLocalSearchParams<{ reportId: string }>();
    const router = useRouter();
    const { reports, reportSync, joining } = useSession();
    const isHere = useStore(reports.follow(reportId), (document) => document !== null);
    const closed = useStore(
      reports.follow(reportId),
      (document) => document !== null && isClosed(document),
    );

    useFocusEffect(
      useCallback(() => {
        joining.endIfJoined(reportId);
        return reportSync.watch(reportId);
      }, [joining, reportSync, reportId]),
    );
    useFocusEffect(
      useCallback(() => {
        if (editing && closed) router.dismissTo(`/reports/${reportId}`);
      }, [closed, reportId, router]),
    );

    if (!isHere) return <AbsentReport reportId={reportId} />;
    return (
      <ReportIdContext value={reportId}>
        {step && <StepProgress step={step} />}
        <Content />
      </ReportIdContext>
    );
  };
}
