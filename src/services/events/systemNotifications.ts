import type { i18n as I18n, TFunction } from 'i18next';

import type { Profile } from '../../api/generated/types.gen';
import type {
  PushSource,
  SystemNotification,
} from '../../device/notifications';
import { createFormatter } from '../../domain/formatter';
import {
  buildNotificationData,
  describeNotification,
  type NotificationContent,
} from '../../domain/notificationContent';
import type { AppStore } from '../../store/createStore';
import { selectProfile } from '../../store/endpoints/profile';
import type { EventStream } from './createEventStream';

export function buildSystemNotification(
  content: NotificationContent,
  profile: Profile,
  t: TFunction,
): SystemNotification {
  const formatter = createFormatter(t, profile.company.timezone);
  return {
    id: `${content.messageKey}:${content.refId}`,
    data: buildNotificationData(content),
    ...describeNotification(content, t, formatter),
  };
}

/** Supplies the push gateway with new requests and decisions, unless the user turned them off. */
export function createPushSource(
  eventStream: EventStream,
  store: AppStore,
  i18n: I18n,
): PushSource {
  return listener =>
    eventStream.onNotification(notification => {
      const profile = selectProfile(store.getState());
      if (profile?.user.approvalUpdatesEnabled) {
        listener(buildSystemNotification(notification, profile, i18n.t));
      }
    });
}
