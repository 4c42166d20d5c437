import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';

export function useHasUnsentWork(): boolean {
  return useStore(useSession().reports.index, (reports) => reports.some(({ unsent }) => unsent));
}
