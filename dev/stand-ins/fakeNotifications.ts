import { createEventEmitter } from '../../src/device/eventEmitter';
import type { Subscribe } from '../../src/device/eventEmitter';
import type {
  LocalNotifications,
  ScheduledNotification,
  SystemNotification,
} from '../../src/device/notifications';
import type { PermissionService } from '../../src/device/permissions';

export interface FakeNotifications extends LocalNotifications {
  listDisplayed: () => SystemNotification[];
  listScheduled: () => ScheduledNotification[];
  /** Displays the scheduled notifications whose time has come. */
  displayDueNotifications: () => Promise<void>;
  onDisplay: Subscribe<SystemNotification>;
}

export function createFakeNotifications(
  permissions: PermissionService,
): FakeNotifications {
  const displayedById = new Map<string, SystemNotification>();
  const scheduledById = new Map<string, ScheduledNotification>();
  const displays = createEventEmitter<SystemNotification>();

  async function displayNotification(
    notification: SystemNotification,
  ): Promise<void> {
    if ((await permissions.checkPermission('notifications')) === 'granted') {
      displayedById.set(notification.id, notification);
      displays.emit(notification);
    }
  }

  return {
    displayNotification,
    scheduleNotification(notification) {
      if (notification.timestamp > Date.now()) {
        scheduledById.set(notification.id, notification);
      }
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve([...scheduledById.keys()]),
    cancelNotification(id) {
      scheduledById.delete(id);
      displayedById.delete(id);
      return Promise.resolve();
    },
    cancelAllNotifications() {
      scheduledById.clear();
      displayedById.clear();
      return Promise.resolve();
    },
    listDisplayed: () => [...displayedById.values()],
    listScheduled: () => [...scheduledById.values()],
    async displayDueNotifications() {
      for (const notification of scheduledById.values()) {
        if (notification.timestamp <= Date.now()) {
          scheduledById.delete(notification.id);
          await displayNotification(notification);
        }
      }
    },
    onDisplay: displays.subscribe,
  };
}
