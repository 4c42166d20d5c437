import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useDeadlineReminders } from '../features/notices/use-deadline-reminders.ts';
import { useNoticeSettings } from '../features/notices/use-notice-settings.ts';
import { useNotificationTaps } from '../features/notices/use-notification-taps.ts';
import { usePocketWarning } from '../features/notices/use-pocket-warning.ts';
import { GuestGate } from '../features/one-phone/guest-gate.tsx';
import { useReminders } from '../features/policies/use-reminders.ts';
import { SignedOutGate } from '../features/welcome/signed-out-gate.tsx';
import { useServiceInfo } from '../parts/account/use-service-info.ts';
import { usePolicies } from '../parts/policies/use-policies.ts';
import { useRuntime } from '../session/runtime.ts';
import { SessionProvider } from '../session/session-provider.tsx';
import { Notice } from '../ui/index.ts';
import { useStackOptions } from './use-stack-options.ts';

export function MainLayout(): ReactNode {
  const { auth } = useRuntime();
  const session = useStore(auth.session);
  const stackOptions = useStackOptions();

  return (
    <SessionProvider key={auth.sessionNumber} session={session}>
      <Stack
        screenOptions={stackOptions}
        // Covered screens follow the same report, and must not redraw on each keystroke.
        activityEnabled={1}
        screenLayout={({ route, children }) => (
          <>
            <PhoneFullNotice />
            <GuestGate route={route}>
              <SignedOutGate route={route}>{children}</SignedOutGate>
            </GuestGate>
          </>
        )}
      />
      <Housekeeping />
      {session.account?.deletionRequestedAt === null && <AccountHousekeeping />}
    </SessionProvider>
  );
}

function PhoneFullNotice(): ReactNode {
  const { t } = useTranslation();
  const isFull = useStore(useRuntime().isPhoneFull);
  return (
    isFull && <Notice tone="danger" title={t('sync.phoneFull')} text={t('sync.phoneFullHint')} />
  );
}

/** It draws nothing, so that what it follows redraws no screen. */
function Housekeeping(): null {
  useDeadlineReminders();
  usePocketWarning();
  useNotificationTaps();
  return null;
}

function AccountHousekeeping(): null {
  // Fetched early, so that with no signal a report can still be prefilled and support called.
  usePolicies();
  useServiceInfo();
  useReminders();
  useNoticeSettings();
  return null;
}
