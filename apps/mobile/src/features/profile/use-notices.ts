import { router } from 'expo-router';
import { useEffect } from 'react';
import { useLanguage } from '../../i18n/use-language.ts';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';

// The router would hand anything else to the browser.
const PATH_IN_THE_APP = /^\/\w/;

/** Tells the server how to reach this user, and opens the screen of a tapped notification. */
export function useNotices(): void {
  const { noticeSettings } = useSession();
  const { notifications } = useDevice();
  const { permission } = useNotificationPermission();
  const language = useLanguage();

  const mayPush = permission === 'granted';
  useEffect(
    () => noticeSettings.change({ language, mayPush }),
    [noticeSettings, language, mayPush],
  );

  useEffect(
    () => notifications.onTap((path) => PATH_IN_THE_APP.test(path) && router.push(path)),
    [notifications],
  );
}
