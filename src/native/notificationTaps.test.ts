import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { watchNotificationTaps } from './notificationTaps';

jest.mock('@notifee/react-native', () =>
  jest.requireActual('@notifee/react-native/jest-mock'),
);
jest.useFakeTimers();

const notification = { id: 'notification-1', data: { refId: 'request-1' } };

async function emitEvent(registration, type = EventType.PRESS) {
  const [handler] = notifee[registration].mock.lastCall;
  await handler({ type, detail: { notification } });
}

async function startApp({
  platform = 'android',
  initialNotification = null,
} = {}) {
  jest.replaceProperty(Platform, 'OS', platform);
  notifee.getInitialNotification.mockResolvedValue(initialNotification);
  const onTap = watchNotificationTaps({ reportError: jest.fn() });
  await jest.runAllTimersAsync();
  return onTap;
}

function collectTaps(onTap) {
  const taps = [];
  onTap(data => taps.push(data));
  return taps;
}

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'delivers a tap from %s',
  async registration => {
    const taps = collectTaps(await startApp());

    await emitEvent(registration);

    expect(taps).toEqual([notification.data]);
  },
);

it('ignores a dismissal', async () => {
  const taps = collectTaps(await startApp());

  await emitEvent('onForegroundEvent', EventType.DISMISSED);

  expect(taps).toEqual([]);
});

it.each([
  ['android', 'onBackgroundEvent'],
  ['ios', 'onForegroundEvent'],
])(
  'delivers a cold start once although %s reports it twice',
  async (platform, registration) => {
    const onTap = await startApp({
      platform,
      initialNotification: { notification },
    });

    await emitEvent(registration);

    expect(collectTaps(onTap)).toEqual([notification.data]);
  },
);

it('delivers a cold start to the first listener only', async () => {
  const onTap = await startApp({ initialNotification: { notification } });

  expect(collectTaps(onTap)).toEqual([notification.data]);
  expect(collectTaps(onTap)).toEqual([]);
});

it('delivers a later tap on a notification with the same id', async () => {
  const taps = collectTaps(
    await startApp({ initialNotification: { notification } }),
  );

  jest.advanceTimersByTime(60_000);
  await emitEvent('onForegroundEvent');

  expect(taps).toHaveLength(2);
});
