import { api } from '../../store/api';
import { selectIsLive } from '../../store/connectivitySlice';
import { selectSessionStatus } from '../../store/sessionSlice';
import { buildProfile } from '../../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';
import {
  buildNotification,
  getLatestSocket,
  sendServerEvent,
} from '../../test-support/notifications';
import { startServices } from '../../test-support/startServices';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const THROTTLE_INTERVAL_MS = 2000;
const OWN_EVENT = { type: 'refetch', topics: ['attendance'], throttled: false };
const TEAM_EVENT = { ...OWN_EVENT, throttled: true };
const NOTIFICATION_EVENT = {
  type: 'notification',
  notification: buildNotification(),
};

async function connectPhone(profile = buildProfile()) {
  const phone = await createTestPhone({ profile });
  const { store, auth } = await startServices(phone);
  getLatestSocket(phone).acceptConnection();
  await sendServerEvent(phone, { type: 'ready' });
  await jest.advanceTimersByTimeAsync(THROTTLE_INTERVAL_MS);
  const countReads = () =>
    phone.apiAdapter.listRequests('GET /me/today').length;
  const initialCount = countReads();
  return {
    ...phone,
    store,
    auth,
    countRefetches: () => countReads() - initialCount,
  };
}

describe('connection', () => {
  it('sends the token in the first message and not in the URL', async () => {
    const phone = await connectPhone();

    expect(phone.device.sockets).toMatchObject([
      {
        url: 'wss://crewmark.test/api/v1/ws/events',
        receivedMessages: ['{"token":"token-1"}'],
      },
    ]);
  });

  it('is live from the ready event until the socket closes', async () => {
    const phone = await connectPhone();
    expect(selectIsLive(phone.store.getState())).toBe(true);

    getLatestSocket(phone).closeConnection();

    expect(selectIsLive(phone.store.getState())).toBe(false);
  });

  it('refetches after reconnecting', async () => {
    const phone = await connectPhone();
    getLatestSocket(phone).closeConnection();

    await jest.advanceTimersByTimeAsync(1000);
    await sendServerEvent(phone, { type: 'ready' });

    expect(phone.countRefetches()).toBe(1);
  });

  it('doubles the delay after each failed attempt', async () => {
    const phone = await connectPhone();

    for (const minDelayMs of [500, 1000, 2000]) {
      getLatestSocket(phone).closeConnection();
      await jest.advanceTimersByTimeAsync(minDelayMs - 1);
      expect(getLatestSocket(phone).isClosed).toBe(true);
      await jest.advanceTimersByTimeAsync(minDelayMs + 1);
      expect(getLatestSocket(phone).isClosed).toBe(false);
    }
  });

  it('reconnects at once when the network returns', async () => {
    const phone = await connectPhone();
    phone.device.network.setOnline(false);
    await jest.advanceTimersByTimeAsync(120_000);

    phone.device.network.setOnline(true);

    expect(getLatestSocket(phone).isClosed).toBe(false);
  });

  it('replaces a socket whose heartbeats have stopped', async () => {
    const phone = await connectPhone();
    await jest.advanceTimersByTimeAsync(30_000);
    await sendServerEvent(phone, { type: 'heartbeat' });
    await jest.advanceTimersByTimeAsync(40_000);
    expect(phone.device.sockets).toHaveLength(1);

    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.device.sockets).toMatchObject([
      { isClosed: true },
      { isClosed: false },
    ]);
  });

  it('reconnects with a refreshed token after the token expires', async () => {
    const phone = await connectPhone();
    phone.apiAdapter.setResponse('POST /auth/refresh', {
      data: { token: 'token-2' },
    });

    getLatestSocket(phone).closeConnection(INVALID_TOKEN_CLOSE_CODE);
    await jest.advanceTimersByTimeAsync(1000);
    getLatestSocket(phone).acceptConnection();

    expect(getLatestSocket(phone).receivedMessages).toEqual([
      '{"token":"token-2"}',
    ]);
  });

  it.each([
    ['expired', buildErrorResponse(401, 'invalid_token')],
    ['signed_in', 'network_error' as const],
  ])(
    'leaves the session %s when the refresh returns %j',
    async (expectedStatus, response) => {
      const phone = await connectPhone();
      phone.apiAdapter.setResponse('POST /auth/refresh', response);

      getLatestSocket(phone).closeConnection(INVALID_TOKEN_CLOSE_CODE);
      await jest.advanceTimersByTimeAsync(1000);

      expect(selectSessionStatus(phone.store.getState())).toBe(expectedStatus);
      expect(getLatestSocket(phone).isClosed).toBe(
        expectedStatus === 'expired',
      );
    },
  );

  it('connects only in the foreground', async () => {
    const phone = await connectPhone();

    phone.store.dispatch(api.internalActions.onFocusLost());
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phone.device.sockets).toMatchObject([{ isClosed: true }]);

    phone.store.dispatch(api.internalActions.onFocus());
    expect(getLatestSocket(phone).isClosed).toBe(false);
  });
});

describe('refetch events', () => {
  it('refetches once for an unthrottled event', async () => {
    const phone = await connectPhone();

    await sendServerEvent(phone, OWN_EVENT);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.countRefetches()).toBe(1);
  });

  it('refetches again when the interval of a throttled event ends', async () => {
    const phone = await connectPhone();

    await sendServerEvent(phone, TEAM_EVENT);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(phone.countRefetches()).toBe(2);
  });

  it('refetches once per interval for a burst from many teams', async () => {
    const phone = await connectPhone();

    for (let index = 0; index < 10; index += 1) {
      await sendServerEvent(phone, TEAM_EVENT);
    }
    expect(phone.countRefetches()).toBe(1);

    await jest.advanceTimersByTimeAsync(10_000);
    expect(phone.countRefetches()).toBe(3);
  });

  it('ignores event types and topics of a later release', async () => {
    const phone = await connectPhone();

    await sendServerEvent(phone, { type: 'announcement' });
    await sendServerEvent(phone, {
      ...OWN_EVENT,
      topics: ['payroll', 'attendance'],
    });

    expect(phone.countRefetches()).toBe(1);
  });
});

describe('system notifications', () => {
  it('shows a decision in the words of the app', async () => {
    const phone = await connectPhone();

    await sendServerEvent(phone, NOTIFICATION_EVENT);

    expect(phone.device.notifications.listDisplayed()).toMatchObject([
      { title: 'Sick leave approved', body: '2 Mar' },
    ]);
  });

  it('shows none when approval updates are off', async () => {
    const phone = await connectPhone(
      buildProfile({ user: { approvalUpdatesEnabled: false } }),
    );

    await sendServerEvent(phone, NOTIFICATION_EVENT);

    expect(phone.device.notifications.listDisplayed()).toEqual([]);
  });

  it('empties the tray at sign-out', async () => {
    const phone = await connectPhone();
    await sendServerEvent(phone, NOTIFICATION_EVENT);

    await phone.auth.signOut();

    expect(phone.device.notifications.listDisplayed()).toEqual([]);
  });
});
