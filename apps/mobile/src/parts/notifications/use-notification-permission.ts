import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { NotificationPermission } from '../../device/notifications.ts';
import { useDevice } from '../../session/runtime.ts';

const queryKey = ['notification-permission'];

/** Read again whenever the app returns, since it may have been changed in the phone's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  ask: () => Promise<void>;
} {
  const { notifications } = useDevice();
  const queryClient = useQueryClient();
  const { data } = useQuery({ queryKey, queryFn: () => notifications.permission() });

  const ask = useCallback(async () => {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  }, [notifications, queryClient]);
  return { permission: data, ask };
}
