import { CommonActions, useNavigation } from '@react-navigation/native';

import type { NotificationData } from '../../device/notifications';
import { useToday } from '../../hooks/useToday';
import { useMarkNotificationsReadMutation } from '../../store/endpoints/notifications';
import { findNotificationTarget } from './findNotificationTarget';

/** Returns a function that opens a notification's target and marks it read. Offline, it stays unread. */
export function useOpenNotification(): (data: NotificationData) => void {
  const navigation = useNavigation();
  const { schedule, liveDay } = useToday();
  const [markRead] = useMarkNotificationsReadMutation();

  return data => {
    const context = { schedule, openPair: liveDay.openPair, now: Date.now() };
    const { name, params } = findNotificationTarget(data, context);
    navigation.dispatch(CommonActions.navigate(name, params));
    if (data.id) {
      void markRead({ ids: [data.id] });
    }
  };
}
