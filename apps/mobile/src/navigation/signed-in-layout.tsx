import { Redirect, router, Stack, usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { GuestGate } from '../features/one-phone/guest-gate.tsx';
import { useReminders } from '../features/policies/use-reminders.ts';
import { useNotices } from '../features/profile/use-notices.ts';
import { useServiceInfo } from '../parts/account/use-service-info.ts';
import { usePolicies } from '../parts/policies/use-policies.ts';
import { useRuntime } from '../session/runtime.ts';
import { SessionProvider } from '../session/session-provider.tsx';
import { useStackOptions } from './use-stack-options.ts';

const LINKS_THAT_SURVIVE_SIGN_IN = /^\/(join|claim)\/./;

export function SignedInLayout(): ReactNode {
  const { auth } = useRuntime();
  const session = useStore(auth.session);
  if (!session || session.account.deletionRequestedAt) return <ToWelcome />;
  return (
    <SessionProvider key={auth.sessionNumber} session={session}>
      <SignedInStack />
      <Housekeeping />
    </SessionProvider>
  );
}

function ToWelcome(): ReactNode {
  const { openedLink } = useRuntime().auth;
  const path = usePathname();
  useEffect(() => {
    if (LINKS_THAT_SURVIVE_SIGN_IN.test(path)) openedLink.save(path);
  }, [openedLink, path]);
  return <Redirect href="/welcome" />;
}

function SignedInStack(): ReactNode {
  const { openedLink } = useRuntime().auth;
  const stackOptions = useStackOptions();

  useEffect(() => {
    const path = openedLink.getState();
    if (!path) return;
    openedLink.save(null);
    router.push(path);
  }, [openedLink]);

  return (
    <Stack
      screenOptions={stackOptions}
      // Covered screens follow the same report, and must not redraw on each keystroke.
      activityEnabled={1}
      screenLayout={({ route, children }) => <GuestGate route={route}>{children}</GuestGate>}
    />
  );
}

/** It draws nothing, so that what it follows redraws no screen. */
function Housekeeping(): null {
  // Fetched early, so that with no signal a report can still be prefilled and support called.
  usePolicies();
  useServiceInfo();
  useReminders();
  useNotices();
  return null;
}
