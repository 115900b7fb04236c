import { useEffect, useEffectEvent } from 'react';

import type { NotificationData } from '../device/notifications';
import { useAppServices } from '../hooks/useAppServices';
import { useProfile } from '../hooks/useProfile';
import { useOpenNotification } from '../screens/notifications/useOpenNotification';

/**
 * Opens the target of a tapped system notification. Render it after the navigator, because the tap
 * that started the app is delivered as soon as this subscribes.
 */
export function NotificationTapHandler(): null {
  const { pushGateway } = useAppServices();
  const { user } = useProfile();
  const openNotification = useOpenNotification();

  const handleTap = useEffectEvent((data: NotificationData) => {
    const isForAnotherUser = data.userId && data.userId !== user.id;
    if (!isForAnotherUser) {
      openNotification(data);
    }
  });
  useEffect(() => pushGateway.onOpen(handleTap), [pushGateway]);

  return null;
}
