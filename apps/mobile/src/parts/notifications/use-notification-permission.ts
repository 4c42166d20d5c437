import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { NotificationPermission } from '../../device/notifications.ts';
import { useDevice } from '../../session/runtime.ts';

const queryKey = ['notification-permission'];

/** Read again whenever the app returns, since it may have been changed in the phone's settings. */
export function useNotificationPermission(): {
  permission: NotificationPermission | undefined;
  ask: () => Promise<void>;
} {
  const { notifications, network } = useDevice();
  const queryClient = useQueryClient();
  const { data, refetch } = useQuery({ queryKey, queryFn: () => notifications.permission() });
  useEffect(() => network.onChanceToSync(() => void refetch()), [network, refetch]);

  const ask = useCallback(async () => {
    queryClient.setQueryData(queryKey, await notifications.requestPermission());
  }, [notifications, queryClient]);
  return { permission: data, ask };
}
