import * as Haptics from 'expo-haptics';

const PATTERNS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const haptics = {
  /** Does nothing on a device without a vibration motor. */
  play(pattern) {
    PATTERNS[pattern]().catch(() => {});
  },
};
