import { PUSH_CHANNEL, type Instant } from '@tutanak/domain';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

const REMINDER_CHANNEL = 'reminders';

export interface Reminder {
  id: string;
  title: string;
  body: string;
  /** The screen that a tap opens. */
  path: string;
  at: Instant;
}

type ReminderGroup = 'renewal' | 'report' | 'signed_out' | 'pocket';

export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export interface Notifications {
  permission(): Promise<NotificationPermission>;
  requestPermission(): Promise<NotificationPermission>;
  /** Afterwards these are the only reminders of that group that are scheduled. */
  replaceReminders(group: ReminderGroup, reminders: Reminder[]): Promise<void>;
  /** Rejects without a connection. */
  pushToken(): Promise<string>;
  /** Gives up the token, as far as the phone can, and clears what has been delivered. */
  stopPushes(): Promise<void>;
  /** Calls back with the path of each tapped notification, also of one that launched the app. */
  onTap(listener: (path: string) => void): () => void;
}

ExpoNotifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    // Without it Android shows no banner either.
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android 13 and later say "denied" even before the user has been asked. */
function permissionFrom({
  status,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** It never cancels one that is still wanted, so being killed halfway loses none. */
async function scheduleOnly(group: ReminderGroup, reminders: Reminder[]): Promise<void> {
  for (const {
    identifier,
    content,
  } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    const isWanted = reminders.some(({ id }) => id === identifier);
    // The first release scheduled renewals only, and named no group.
    const isInGroup = (content.data?.group ?? 'renewal') === group;
    if (isInGroup && !isWanted)
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
  }
  if (Platform.OS === 'android' && reminders.length > 0) {
    // Without a channel, the phone's settings would list reminders as "Miscellaneous".
    await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL, {
      name: 'Hatırlatmalar · Reminders',
      importance: ExpoNotifications.AndroidImportance.DEFAULT,
    });
  }
  for (const { id, title, body, path, at } of reminders) {
    // This replaces the one that has the same identifier.
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: { path, group } },
      trigger: {
        type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(at),
        channelId: REMINDER_CHANNEL,
      },
    });
  }
}

/** Android needs a channel before it asks for permission or shows a push. iOS ignores this. */
async function openChannel(): Promise<void> {
  const importance = ExpoNotifications.AndroidImportance.HIGH;
  await ExpoNotifications.setNotificationChannelAsync(PUSH_CHANNEL, {
    name: 'Tutanak',
    importance,
  });
}

// Replacements take turns, or one under way could schedule more after a sign-out had cleared them.
let lastReplacement = Promise.resolve();

export const phoneNotifications: Notifications = {
  permission: async () => permissionFrom(await ExpoNotifications.getPermissionsAsync()),
  async requestPermission() {
    await openChannel();
    return permissionFrom(await ExpoNotifications.requestPermissionsAsync());
  },
  replaceReminders(group, reminders) {
    const replace = (): Promise<void> => scheduleOnly(group, reminders);
    lastReplacement = lastReplacement.then(replace, replace);
    return lastReplacement;
  },
  async pushToken() {
    await openChannel();
    return (await ExpoNotifications.getExpoPushTokenAsync()).data;
  },
  async stopPushes() {
    // On Android this needs a connection, which a sign-out must not wait for.
    ExpoNotifications.unregisterForNotificationsAsync().catch(() => undefined);
    await ExpoNotifications.dismissAllNotificationsAsync();
  },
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
