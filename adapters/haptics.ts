import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export interface Haptics {
  signalSuccess(): void;
}

export const expoHaptics: Haptics = {
  signalSuccess() {
    // A phone without a vibration motor rejects, which must not fail a save.
    notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
  },
};
