import { notificationAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: {
    Success: 'success',
    Warning: 'warning',
    Error: 'error',
  },
  notificationAsync: jest.fn().mockResolvedValue(undefined),
}));

it.each(['success', 'warning', 'error'])(
  "plays the system's %s pattern",
  feedback => {
    haptics.playFeedback(feedback);

    expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
  },
);
