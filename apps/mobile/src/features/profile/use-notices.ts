import { router } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useLanguage } from '../../i18n/use-language.ts';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { useUntilDone } from './use-until-done.ts';

// The router would hand anything else to the browser.
const PATH_IN_THE_APP = /^\/\w/;

/** Tells the server how to reach this user, and opens the screen of a tapped notification. */
export function useNotices(): void {
  const { api } = useSession();
  const { notifications } = useDevice();
  const { permission } = useNotificationPermission();
  const language = useLanguage();

  useUntilDone(useCallback(() => api.send('PATCH', '/v1/me', { language }), [api, language]));

  useUntilDone(
    useCallback(async () => {
      if (permission !== 'granted') return;
      await api.send('PUT', '/v1/me/push-token', { token: await notifications.pushToken() });
    }, [api, notifications, permission]),
  );

  useEffect(
    () => notifications.onTap((path) => PATH_IN_THE_APP.test(path) && router.push(path)),
    [notifications],
  );
}
