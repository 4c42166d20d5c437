import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import type { ListedReport } from '../../reports/report-list.ts';
import { useSession } from '../../session/use-session.ts';

/** The phone's own list, newest first. It is brought up to date each time its screen is shown. */
export function useReportList(): ListedReport[] {
  const { reports, reportSync } = useSession();
  useFocusEffect(useCallback(() => void reportSync.refreshList(), [reportSync]));
  return useStore(reports.list).filter(({ deleted }) => !deleted);
}
