import type { DeviceServices } from '../../device/DeviceServices';
import type { ScheduledNotification } from '../../device/notifications';

interface ReminderScheduler {
  /** Makes `reminders` the only scheduled notifications. */
  replaceReminders: (reminders: ScheduledNotification[]) => void;
  /** Cancels every reminder and empties the tray. */
  clearNotifications: () => void;
}

/** Applies changes one at a time, so that an older plan never overwrites a newer one. */
export function createReminderScheduler({
  notifications,
  crashReporter,
}: DeviceServices): ReminderScheduler {
  let lastChange = Promise.resolve();

  function enqueueChange(applyChange: () => Promise<void>): void {
    lastChange = lastChange.then(applyChange).catch(crashReporter.reportError);
  }

  async function applyPlan(reminders: ScheduledNotification[]): Promise<void> {
    for (const id of await notifications.listScheduledIds()) {
      if (!reminders.some(reminder => reminder.id === id)) {
        await notifications.cancelNotification(id);
      }
    }
    for (const reminder of reminders) {
      await notifications.scheduleNotification(reminder);
    }
  }

  return {
    replaceReminders: reminders => enqueueChange(() => applyPlan(reminders)),
    clearNotifications: () =>
      enqueueChange(notifications.cancelAllNotifications),
  };
}
