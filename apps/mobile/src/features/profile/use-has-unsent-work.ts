import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';

export function useHasUnsentWork(): boolean {
  return useStore(useSession().reports.list, (reports) => reports.some(({ waiting }) => waiting));
}
