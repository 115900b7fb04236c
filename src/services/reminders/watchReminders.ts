import { createSelector } from '@reduxjs/toolkit';

import type { Unsubscribe } from '../../device/eventEmitter';
import type { NotificationContent } from '../../domain/notificationContent';
import { toTimestamp } from '../../domain/time';
import type { AppStore } from '../../store/createStore';
import {
  notificationsApi,
  selectUpcomingLeaveDates,
} from '../../store/endpoints/notifications';
import {
  selectOwnAssignments,
  selectProfile,
} from '../../store/endpoints/profile';
import { selectSessionStatus, selectUserId } from '../../store/sessionSlice';
import { selectOwnPairs } from '../../store/todaySelectors';
import { runStateEffect, watchState } from '../../store/watchState';
import type { AppServices } from '../createAppServices';
import { buildSystemNotification } from '../events/systemNotifications';
import { watchForeground } from '../foreground';
import { createReminderScheduler } from './createReminderScheduler';
import {
  planReminders,
  type Reminder,
  type ReminderInputs,
} from './planReminders';

const selectReminderInputs = createSelector(
  [
    selectUserId,
    selectProfile,
    selectOwnAssignments,
    selectUpcomingLeaveDates,
    selectOwnPairs,
  ],
  (userId, profile, assignments, leaveDates, pairs): ReminderInputs | null =>
    userId && profile && assignments
      ? { profile, assignments, leaveDates: leaveDates ?? [], pairs }
      : null,
);

/** Keeps the phone's scheduled reminders in step with the cached data and the punch queue. */
export function watchReminders({
  device,
  store,
  i18n,
}: AppServices): Unsubscribe[] {
  const scheduler = createReminderScheduler(device);

  function replanReminders(): void {
    const inputs = selectReminderInputs(store.getState());
    if (!inputs) {
      return;
    }
    const { profile } = inputs;
    const reminders = planReminders(inputs, Date.now()).map(reminder => {
      const content = buildContent(reminder, profile.user.id);
      const notification = buildSystemNotification(content, profile, i18n.t);
      return { ...notification, timestamp: reminder.timestamp };
    });
    scheduler.replaceReminders(reminders);
  }

  i18n.on('languageChanged', replanReminders);
  return [
    () => i18n.off('languageChanged', replanReminders),
    watchForeground(replanReminders),
    watchState(store, selectReminderInputs, replanReminders),
    watchState(store, selectSessionStatus, status => {
      if (status === 'signed_out' || status === 'expired') {
        scheduler.clearNotifications();
      }
    }),
    runStateEffect(store, selectUserId, () => subscribeToLeaveDates(store)),
  ];
}

function subscribeToLeaveDates(store: AppStore): Unsubscribe {
  const { initiate } = notificationsApi.endpoints.listUpcomingLeaveDates;
  const subscription = store.dispatch(initiate());
  return () => subscription.unsubscribe();
}

function buildContent(
  { messageKey, window }: Reminder,
  userId: string,
): NotificationContent {
  const isPunchIn = messageKey === 'punch_in_reminder';
  return {
    userId,
    messageKey,
    refId: toTimestamp(window.startsAt),
    messageParams: {
      workDate: window.workDate,
      at: toTimestamp(isPunchIn ? window.startsAt : window.endsAt),
      windowClosesAt: toTimestamp(window.closesAt),
    },
  };
}
