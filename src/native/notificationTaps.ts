import notifee, { EventType } from '@notifee/react-native';
import type { Event, Notification } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createBufferedEventEmitter } from '../device/eventEmitter';
import type { Subscribe } from '../device/eventEmitter';
import type { NotificationData } from '../device/notifications';
import { runAsync } from '../device/runAsync';
import type { CrashReporter } from '../device/system';

// Android can report the tap that starts the app both as an event and as the initial notification.
const DUPLICATE_TAP_INTERVAL_MS = 10_000;

/** Call once, while the bundle loads: Android runs the background handler without rendering the app. */
export function watchNotificationTaps(
  crashReporter: CrashReporter,
): Subscribe<NotificationData> {
  const taps = createBufferedEventEmitter<NotificationData>();
  let lastTap: { id?: string; timestamp: number } = { timestamp: 0 };

  function handleTap({ id, data = {} }: Notification): void {
    const timestamp = Date.now();
    const isDuplicate =
      id === lastTap.id &&
      timestamp - lastTap.timestamp < DUPLICATE_TAP_INTERVAL_MS;
    if (!isDuplicate) {
      lastTap = { id, timestamp };
      // Every notification comes from this app, which stores only strings.
      taps.emit(data as NotificationData);
    }
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS && detail.notification) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(event => runAsync(() => handleEvent(event)));
  // iOS delivers a cold start's tap as a foreground event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initial => initial && handleTap(initial.notification))
      .catch(crashReporter.reportError);
  }

  return taps.subscribe;
}
