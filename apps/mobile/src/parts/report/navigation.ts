import { router, useLocalSearchParams } from 'expo-router';
import { nextStep, type Step } from '../../reports/steps.ts';
import { useEditor, useReportId } from './use-report.ts';

export function openStep(reportId: string, step: Step): void {
  router.push(`/reports/${reportId}/${step}`);
}

/** Opens a step whose Continue comes straight back here. */
export function changeStep(reportId: string, step: Step): void {
  router.push(`/reports/${reportId}/${step}?then=back`);
}

/** Leaves Start or Join for a step, with the report's task list behind it for Back to find. */
export function enterReport(reportId: string, step: Step): void {
  router.replace(`/reports/${reportId}`);
  openStep(reportId, step);
}

/** Goes on to a second page of the same step, whose Continue leads where this page's would. */
export function useTurnPage(): (page: string) => void {
  const reportId = useReportId();
  const { then } = useLocalSearchParams<{ then?: string }>();
  return (page) => {
    const address = `/reports/${reportId}/${page}`;
    if (then === 'back') router.replace(`${address}?then=back`);
    else router.push(address);
  };
}

export function useContinue(from: Step): () => void {
  const reportId = useReportId();
  const { current } = useEditor();
  const { then } = useLocalSearchParams<{ then?: string }>();
  return () => {
    if (then === 'back') router.back();
    else openStep(reportId, nextStep(current(), from));
  };
}
