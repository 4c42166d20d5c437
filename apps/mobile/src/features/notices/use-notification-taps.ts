import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../session/runtime.ts';

// The router would hand anything else to the browser.
const PATH_IN_THE_APP = /^\/\w/;

export function useNotificationTaps(): void {
  // The plain `router` is not ready yet when a tap has launched the app.
  const router = useRouter();
  const { notifications } = useDevice();
  useEffect(
    () => notifications.onTap((path) => PATH_IN_THE_APP.test(path) && router.push(path)),
    [notifications, router],
  );
}
