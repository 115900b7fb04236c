import notifee, {
  AlarmType,
  AndroidImportance,
  TriggerType,
} from '@notifee/react-native';
import type { Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotifications,
  SystemNotification,
} from '../device/notifications';

// The app's name reads the same in every language. Only the name can change once a phone has the channel.
const ANDROID_CHANNEL = {
  id: 'general',
  name: 'Crewmark',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

/** notifee renders Android's texts as HTML, and they can hold names and comments that users typed. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

function buildNotification({
  id,
  title,
  body,
  data,
}: SystemNotification): Notification {
  return {
    id,
    title: escapeText(title),
    body: body && escapeText(body),
    data,
    android: {
      channelId: ANDROID_CHANNEL.id,
      smallIcon: 'ic_notification',
      // Without it, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

export const notifications: LocalNotifications = {
  async displayNotification(notification) {
    await notifee.createChannel(ANDROID_CHANNEL);
    await notifee.displayNotification(buildNotification(notification));
  },
  async scheduleNotification(notification) {
    await notifee.createChannel(ANDROID_CHANNEL);
    if (notification.timestamp > Date.now()) {
      await notifee.createTriggerNotification(buildNotification(notification), {
        type: TriggerType.TIMESTAMP,
        timestamp: notification.timestamp,
        // An exact alarm needs a permission that Android 14 denies, and is then dropped without an error.
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      });
    }
  },
  listScheduledIds: () => notifee.getTriggerNotificationIds(),
  cancelNotification: id => notifee.cancelNotification(id),
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
};
