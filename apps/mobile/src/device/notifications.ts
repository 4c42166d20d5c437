import type { Instant } from '@tutanak/domain';
import * as ExpoNotifications from 'expo-notifications';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  at: Instant;
}

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Afterwards these are the only reminders that are scheduled. */
  replaceReminders(reminders: Reminder[]): Promise<void>;
  /** Rejects without a connection. */
  pushToken(): Promise<string>;
  /** Calls back with the path of each tapped notification, also of one that launched the app. */
  onTap(listener: (path: string) => void): () => void;
}

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const phoneNotifications: Notifications = {
  permission: async () => (await ExpoNotifications.getPermissionsAsync()).status,
  requestPermission: async () => (await ExpoNotifications.requestPermissionsAsync()).status,
  async replaceReminders(reminders) {
    await ExpoNotifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, path, at } of reminders) {
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, data: { path } },
        trigger: { type: ExpoNotifications.SchedulableTriggerInputTypes.DATE, date: new Date(at) },
      });
    }
  },
  pushToken: async () => (await ExpoNotifications.getExpoPushTokenAsync()).data,
  onTap(listener) {
    function open(response: ExpoNotifications.NotificationResponse | null): void {
      const path = response?.notification.request.content.data?.path;
      ExpoNotifications.clearLastNotificationResponse();
      if (typeof path === 'string') listener(path);
    }
    open(ExpoNotifications.getLastNotificationResponse());
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(open);
    return () => subscription.remove();
  },
};
