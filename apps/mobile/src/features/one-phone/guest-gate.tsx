import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { GateProps } from '../../parts/gate.ts';
import { ReportIdContext } from '../../parts/report/use-report.ts';
import { useSession } from '../../session/use-session.ts';
import { LentScreen } from './lent-screen.tsx';

const GUEST_PAGES = [
  'identity',
  'details',
  'insurer',
  'certificate',
  'camera',
  'scenario/index',
  'scenario/[scenarioId]',
  'circumstances',
  'damage',
  'sketch',
  'media/[mediaId]',
  'review',
  'sign',
].map((page) => `reports/[reportId]/${page}`);

/**
 * Stands before every screen. While driver B holds the phone it lets only their own pages
 * through, whether the way here was Back, a link, a notification or a restart.
 */
export function GuestGate({ route, children }: GateProps): ReactNode {
  const lentId = useStore(useSession().reports.list, (index) => index.find(({ lent }) => lent)?.id);
  const isGuestPage = GUEST_PAGES.includes(route.name) && route.params?.reportId === lentId;
  if (!lentId || isGuestPage || route.name === 'emergency') return children;
  return (
    <ReportIdContext value={lentId}>
      <LentScreen />
    </ReportIdContext>
  );
}
