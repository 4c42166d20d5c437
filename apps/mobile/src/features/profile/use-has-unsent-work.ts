import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';

export function useHasUnsentWork(): boolean {
  const { reports, damageHistory } = useSession();
  const inReports = useStore(reports.list, (list) => list.some(({ waiting }) => waiting));
  const inQueries = useStore(damageHistory.state, () => damageHistory.hasUnsentChanges());
  return inReports || inQueries;
}
