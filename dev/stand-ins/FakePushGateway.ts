import {
  createBufferedEventEmitter,
  createEventEmitter,
} from '../../src/device/eventEmitter';
import type {
  LocalNotifications,
  NotificationData,
  PushGateway,
  PushSource,
  SystemNotification,
} from '../../src/device/notifications';
import { createPushGateway } from '../../src/device/pushGateway';
import type { CrashReporter } from '../../src/device/system';

const SCRIPTED_TITLES = {
  reminder: 'Your shift starts soon. Remember to punch in.',
  approval: 'Your leave request was approved',
};

export type ScriptedEventKind = keyof typeof SCRIPTED_TITLES;

export interface FakePushGateway extends PushGateway {
  /** Sets the source that the next `register` forwards beside the scripted events. */
  setSource: (source: PushSource) => void;
  emitMessage: (notification: SystemNotification) => void;
  /** Emits a ready-made notification. `data` adds to its `{kind}`, such as a request's `refId`. */
  emitScriptedEvent: (kind: ScriptedEventKind, data?: NotificationData) => void;
  /** Taps a notification that carries `data`. Before the app listens, this is a cold start. */
  emitTap: (data: NotificationData) => void;
}

export function createFakePushGateway(
  notifications: LocalNotifications,
  crashReporter: CrashReporter,
): FakePushGateway {
  const messages = createEventEmitter<SystemNotification>();
  const taps = createBufferedEventEmitter<NotificationData>();
  let appSource: PushSource | undefined;

  const mergedSource: PushSource = listener => {
    const subscriptions = [messages.subscribe(listener), appSource?.(listener)];
    return () => subscriptions.forEach(unsubscribe => unsubscribe?.());
  };

  return {
    ...createPushGateway({
      source: mergedSource,
      notifications,
      onTap: taps.subscribe,
      crashReporter,
    }),
    setSource(source) {
      appSource = source;
    },
    emitMessage: messages.emit,
    emitScriptedEvent: (kind, data) =>
      messages.emit({
        id: `scripted-${kind}`,
        title: SCRIPTED_TITLES[kind],
        data: { kind, ...data },
      }),
    emitTap: taps.emit,
  };
}
