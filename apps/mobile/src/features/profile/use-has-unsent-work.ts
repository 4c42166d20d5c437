import { useStore } from 'zustand';
import { useSession } from '../auth/use-session.ts';

export function useHasUnsentWork(): boolean {
  return useStore(useSession().reports.index, (reports) => reports.some(({ unsent }) => unsent));
}
