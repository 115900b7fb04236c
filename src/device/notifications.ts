import type { Subscribe, Unsubscribe } from './eventEmitter';

/** What a tap hands back to the app. */
export type NotificationData = Record<string, string>;

/** A notification in the system tray, already in the user's language. */
export interface SystemNotification {
  /** Displaying or scheduling the same id again replaces the earlier notification. */
  id: string;
  title: string;
  body?: string;
  data: NotificationData;
}

export interface ScheduledNotification extends SystemNotification {
  /** Milliseconds since the epoch. Android may deliver it some minutes late. */
  timestamp: number;
}

/** Android's limit on pending notifications; iOS allows 64. */
export const MAX_SCHEDULED_NOTIFICATION_COUNT = 50;

/** Without the notifications permission, nothing is shown. */
export interface LocalNotifications {
  displayNotification: (notification: SystemNotification) => Promise<void>;
  /** Does nothing when `timestamp` has passed. */
  scheduleNotification: (notification: ScheduledNotification) => Promise<void>;
  listScheduledIds: () => Promise<string[]>;
  /** Cancels a scheduled notification, or removes a displayed one from the tray. */
  cancelNotification: (id: string) => Promise<void>;
  cancelAllNotifications: () => Promise<void>;
}

/** A subscription to the signed-in user's new notifications. */
export type PushSource = Subscribe<SystemNotification>;

export interface PushGateway {
  /** Shows the source's notifications in the system tray until the returned function is called. */
  register: () => Unsubscribe;
  /** Reports each notification that arrives while registered, whatever the permission. */
  onMessage: Subscribe<SystemNotification>;
  /**
   * Reports each tap once, on local notifications too. A tap made while there is no listener,
   * such as the one that started the app, goes to the next listener.
   */
  onOpen: Subscribe<NotificationData>;
}
