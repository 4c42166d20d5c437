import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export interface Haptics {
  tap(): void;
  success(): void;
}

export const phoneHaptics: Haptics = {
  tap: () => impactAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};
