import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../device/system';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
  selection: selectionAsync,
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    // Feedback only repeats what the screen shows, so a failure needs no handling.
    FEEDBACK_PLAYERS[feedback]().catch(() => undefined);
  },
};
