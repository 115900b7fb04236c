import type { Notification } from '../../api/generated/types.gen';
import type { DeviceServices } from '../../device/DeviceServices';
import {
  createEventEmitter,
  type Subscribe,
  type Unsubscribe,
} from '../../device/eventEmitter';
import type { TagType } from '../../store/api';
import {
  liveStatusChanged,
  selectIsOnline,
} from '../../store/connectivitySlice';
import type { AppStore, RootState } from '../../store/createStore';
import { selectUserId } from '../../store/sessionSlice';
import { runStateEffect } from '../../store/watchState';
import type { TokenStore } from '../auth/createTokenStore';
import { connectEventSocket } from './connectEventSocket';
import { createTagInvalidator } from './createTagInvalidator';
import type { ServerEvent } from './serverEvent';

// Reports are left out: they are costly to repeat, and their rows would move while being read.
const TAGS_BY_TOPIC: Record<string, TagType[]> = {
  attendance: ['Attendance', 'Team'],
  notifications: ['Notifications'],
  profile: ['Profile', 'Team'],
  requests: ['Approvals', 'Requests'],
};

export interface EventStream {
  /** Keeps cached reads current while signed in and in the foreground, until unsubscribed. */
  watchEvents: () => Unsubscribe;
  onNotification: Subscribe<Notification>;
}

export function createEventStream(
  device: DeviceServices,
  store: AppStore,
  tokenStore: TokenStore,
): EventStream {
  const notifications = createEventEmitter<Notification>();

  function openStream(): Unsubscribe {
    const { invalidateTags, invalidateThrottledTags, cancelTimer } =
      createTagInvalidator(store);

    function handleEvent(event: ServerEvent): void {
      if (event.type === 'ready') {
        store.dispatch(liveStatusChanged(true));
        // Events are not replayed, so any may have been missed, including a throttled one just now.
        invalidateTags(['Attendance', 'Notifications', 'Profile', 'Requests']);
        invalidateThrottledTags(['Approvals', 'Team']);
      } else if (event.type === 'notification') {
        invalidateTags(['Notifications']);
        notifications.emit(event.notification);
      } else if (event.throttled) {
        invalidateThrottledTags(listTags(event.topics));
      } else {
        invalidateTags(listTags(event.topics));
      }
    }

    const disconnectSocket = connectEventSocket(device, tokenStore, {
      onEvent: handleEvent,
      onDisconnect: () => store.dispatch(liveStatusChanged(false)),
    });
    return () => {
      cancelTimer();
      disconnectSocket();
    };
  }

  return {
    watchEvents: () => runStateEffect(store, selectConnectionKey, openStream),
    onNotification: notifications.subscribe,
  };
}

/** A change of connectivity reconnects at once. Offline forbids nothing, since it can be wrong. */
function selectConnectionKey(state: RootState): string | null {
  const userId = selectUserId(state);
  const isForeground = state.api.config.focused;
  return userId && isForeground ? `${userId}:${selectIsOnline(state)}` : null;
}

function listTags(topics: string[]): TagType[] {
  return topics.flatMap(topic => TAGS_BY_TOPIC[topic] ?? []);
}
