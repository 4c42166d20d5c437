import { useFocusEffect, usePathname, useRouter } from 'expo-router';
import { memo, useCallback, type ReactNode } from 'react';
import { useStore } from 'zustand';
import type { GateProps } from '../../parts/gate.ts';
import { isLent } from '../../reports/document.ts';
import { ownerOf } from '../../reports/shown-report.ts';
import { useRuntime } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { KeepAccountScreen } from './keep-account-screen.tsx';
import { UnlockScreen } from './unlock-screen.tsx';
import { WelcomeScreen } from './welcome-screen.tsx';

const OPEN_TO_ALL = ['start', 'emergency'];
const LINKS_THAT_SURVIVE_SIGN_IN = /^\/(join|claim)\/./;

// Setting a title redraws the navigator, which without `memo` would redraw these and set it again.
const Welcome = memo(WelcomeScreen);
const KeepAccount = memo(KeepAccountScreen);
const Unlock = memo(UnlockScreen);

/** Stands before every screen. With no account it lets through only what making a report needs. */
export function SignedOutGate({ route, children }: GateProps): ReactNode {
  const { account } = useSession();
  if (account && !account.deletionRequestedAt) return children;
  if (route.name === 'index')
    return account?.deletionRequestedAt ? (
      <KeepAccount requestedAt={account.deletionRequestedAt} />
    ) : (
      <Welcome />
    );
  if (account) return <ToWelcome />;

  const reportId = route.name.startsWith('reports/') && route.params?.reportId;
  if (reportId) return <ReportLock reportId={reportId}>{children}</ReportLock>;
  return OPEN_TO_ALL.includes(route.name) ? children : <ToWelcome />;
}

function ReportLock({ reportId, children }: { reportId: string; children: ReactNode }): ReactNode {
  const { reports, unlockedReportId } = useSession();
  const isUnlocked = useStore(unlockedReportId) === reportId;
  const isHere = useStore(reports.follow(reportId), (document) => document !== null);
  // While the phone is lent, the guest's gate decides.
  const hasLock = useStore(
    reports.follow(reportId),
    (document) => document !== null && ownerOf(document).maskedId !== '' && !isLent(document),
  );

  if (!isHere) return <ToWelcome />;
  return hasLock && !isUnlocked ? <Unlock reportId={reportId} /> : children;
}

function ToWelcome(): null {
  const { auth } = useRuntime();
  const router = useRouter();
  const path = usePathname();
  useFocusEffect(
    useCallback(() => {
      if (LINKS_THAT_SURVIVE_SIGN_IN.test(path)) auth.openAfterSignIn(path);
      router.dismissTo('/');
    }, [auth, path, router]),
  );
  return null;
}
