const REMINDER = {
  id: 'reminder-1',
  title: 'Shift starts at 08:00',
  data: { kind: 'reminder' },
};

/** Replaces only notifee's native module, so that its validation runs. It reads the platform on import. */
function loadNotifications(platform) {
  jest.resetModules();
  const { NativeModules, Platform } = jest.requireActual('react-native');
  const nativeModule = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(undefined),
    createTriggerNotification: jest.fn().mockResolvedValue(undefined),
    displayNotification: jest.fn().mockResolvedValue(undefined),
  };
  Platform.OS = platform;
  NativeModules.NotifeeApiModule = nativeModule;
  return {
    nativeModule,
    notifications: jest.requireActual('./notifications').notifications,
    AlarmType: jest.requireActual('@notifee/react-native').AlarmType,
  };
}

it('displays on an Android channel that it has created, with a tap that opens the app', async () => {
  const { notifications, nativeModule } = loadNotifications('android');

  await notifications.displayNotification(REMINDER);

  const [channel] = nativeModule.createChannel.mock.lastCall;
  expect(nativeModule.displayNotification.mock.lastCall[0]).toMatchObject({
    ...REMINDER,
    android: { channelId: channel.id, pressAction: { id: 'default' } },
  });
});

it.each([
  ['android', 'R&amp;D &lt;b>'],
  ['ios', 'R&D <b>'],
])('keeps markup in a text literal on %s', async (platform, expected) => {
  const { notifications, nativeModule } = loadNotifications(platform);

  await notifications.displayNotification({ ...REMINDER, body: 'R&D <b>' });

  expect(nativeModule.displayNotification.mock.lastCall[0].body).toBe(expected);
});

it('schedules with an alarm that needs no exact-alarm permission', async () => {
  const { notifications, nativeModule, AlarmType } =
    loadNotifications('android');
  const timestamp = Date.now() + 3_600_000;

  await notifications.scheduleNotification({ ...REMINDER, timestamp });

  expect(nativeModule.createTriggerNotification.mock.lastCall[1]).toMatchObject(
    {
      timestamp,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it('skips a notification whose time has passed', async () => {
  const { notifications, nativeModule } = loadNotifications('ios');

  await notifications.scheduleNotification({
    ...REMINDER,
    timestamp: Date.now() - 1,
  });

  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});
