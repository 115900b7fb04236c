import { createEventEmitter } from './eventEmitter';
import type { Subscribe } from './eventEmitter';
import type {
  LocalNotifications,
  NotificationData,
  PushGateway,
  PushSource,
  SystemNotification,
} from './notifications';
import type { CrashReporter } from './system';

interface PushGatewayOptions {
  source: PushSource;
  notifications: LocalNotifications;
  onTap: Subscribe<NotificationData>;
  crashReporter: CrashReporter;
}

/** Push without a vendor: what `source` delivers while the app runs is shown as a local notification. */
export function createPushGateway({
  source,
  notifications,
  onTap,
  crashReporter,
}: PushGatewayOptions): PushGateway {
  const messages = createEventEmitter<SystemNotification>();

  function handleMessage(notification: SystemNotification): void {
    notifications
      .displayNotification(notification)
      .catch(crashReporter.reportError);
    messages.emit(notification);
  }

  return {
    register: () => source(handleMessage),
    onMessage: messages.subscribe,
    onOpen: onTap,
  };
}
