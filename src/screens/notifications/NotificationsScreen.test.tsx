import { screen } from '@testing-library/react-native';

import { buildNotificationData } from '../../domain/notificationContent';
import { buildTimestamp } from '../../test-support/builders';
import {
  createTestPhone,
  type TestPhone,
} from '../../test-support/createTestPhone';
import {
  buildNotification,
  sendServerEvent,
} from '../../test-support/notifications';
import { pressControl, renderApp } from '../../test-support/renderApp';
import {
  buildLeaveRequest,
  buildPageResponse,
} from '../../test-support/requestBuilders';

const REQUEST = buildLeaveRequest({ reason: 'Dentist appointment' });
const NOTIFICATION = buildNotification({ refId: REQUEST.id });

let phone: TestPhone;

function setNotifications(...notifications: (typeof NOTIFICATION)[]) {
  const unreadCount = notifications.filter(({ read }) => !read).length;
  phone.apiAdapter.setResponse(
    'GET /notifications',
    buildPageResponse(...notifications),
  );
  phone.apiAdapter.setResponse('GET /notifications/unread-count', {
    data: { unreadCount },
  });
}

function listReadBodies() {
  return phone.apiAdapter
    .listRequests('POST /notifications/read')
    .map(({ body }) => body);
}

async function openList() {
  await renderApp(phone);
  await pressControl(/^Notifications/);
}

beforeEach(async () => {
  phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /notifications/read', { status: 204 });
  phone.apiAdapter.setResponse(`GET /requests/${REQUEST.id}`, {
    data: REQUEST,
  });
  setNotifications(NOTIFICATION);
});

it('shows the unread count on the bell', async () => {
  await renderApp(phone);

  expect(
    screen.getByRole('button', { name: 'Notifications (1)' }),
  ).toBeOnTheScreen();
});

it('groups notifications by company date', async () => {
  setNotifications(
    buildNotification({ createdAt: buildTimestamp('00:10') }),
    buildNotification({ createdAt: buildTimestamp('23:50', '2027-02-28') }),
    buildNotification({ createdAt: buildTimestamp('12:00', '2027-02-26') }),
  );

  await openList();

  for (const title of ['Today', 'Yesterday', 'Friday, 26 February']) {
    expect(screen.getByText(title)).toBeOnTheScreen();
  }
});

it('opens the request of a tapped row and marks the row read', async () => {
  await openList();

  await pressControl('Unread · Sick leave approved · 2 Mar · 07:30');

  expect(screen.getByText(REQUEST.reason)).toBeOnTheScreen();
  expect(listReadBodies()).toEqual([{ ids: [NOTIFICATION.id] }]);
});

it('marks all read', async () => {
  await openList();
  setNotifications({ ...NOTIFICATION, read: true });

  await pressControl('Mark all read');

  expect(listReadBodies()).toEqual([{}]);
  expect(screen.getByText('All marked as read')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Unread/ })).toBeNull();
});

it('keeps the cached list unread when Mark all read fails offline', async () => {
  await openList();
  screen.unmount();
  phone.device.network.setOnline(false);
  await openList();

  await pressControl('Mark all read');

  expect(screen.getByText(/connection/i)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Unread/ })).toBeOnTheScreen();
});

it('lists a new notification although system notifications are denied', async () => {
  phone.device.permissions.setStatus('notifications', 'blocked');
  setNotifications();
  await openList();
  expect(screen.getByText('No notifications yet')).toBeOnTheScreen();

  setNotifications(NOTIFICATION);
  await sendServerEvent(phone, {
    type: 'notification',
    notification: NOTIFICATION,
  });

  expect(await screen.findByText('Sick leave approved')).toBeOnTheScreen();
});

describe('a system notification that starts the app', () => {
  it('opens its request', async () => {
    phone.device.pushGateway.emitTap(buildNotificationData(NOTIFICATION));

    await renderApp(phone);

    expect(await screen.findByText(REQUEST.reason)).toBeOnTheScreen();
  });

  it('opens nothing if it belongs to another account', async () => {
    phone.device.pushGateway.emitTap(
      buildNotificationData({ ...NOTIFICATION, userId: 'other-user' }),
    );

    await renderApp(phone);

    expect(
      phone.apiAdapter.listRequests(`GET /requests/${REQUEST.id}`),
    ).toEqual([]);
    expect(listReadBodies()).toEqual([]);
  });
});
