import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../session/runtime.ts';

// The router would hand anything else to the browser.
const PATH_IN_THE_APP = /^\/\w/;

export function useNotificationTaps(): void {
  const { notifications } = useDevice();
  useEffect(
    () => notifications.onTap((path) => PATH_IN_THE_APP.test(path) && router.push(path)),
    [notifications],
  );
}
