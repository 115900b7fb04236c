import { screen } from '@testing-library/react-native';

import { HOUR_MS, MINUTE_MS, toTimestamp } from '../../domain/time';
import { api } from '../../store/api';
import {
  buildDay,
  buildProfile,
  buildQueuedPunch,
  buildTimestamp,
} from '../../test-support/builders';
import {
  createTestPhone,
  type TestPhone,
} from '../../test-support/createTestPhone';
import { startServices } from '../../test-support/startServices';

const TUESDAY = '2027-03-02';
const WEDNESDAY = '2027-03-03';

let phone: TestPhone;

beforeEach(async () => {
  phone = await createTestPhone({ clockTime: '07:46' });
  phone.apiAdapter.setResponse('POST /punches', 'network_error');
});

async function getNextReminder() {
  await jest.advanceTimersByTimeAsync(100);
  const [reminder] = phone.device.notifications
    .listScheduled()
    .sort((first, second) => first.timestamp - second.timestamp);
  return (
    reminder && { title: reminder.title, at: toTimestamp(reminder.timestamp) }
  );
}

it('schedules a reminder that names the start in company time', async () => {
  await startServices(phone);

  expect(await getNextReminder()).toEqual({
    title: 'Your shift starts at 08:00',
    at: buildTimestamp('07:50'),
  });
});

it('replans after each queued punch', async () => {
  const { punchQueue } = await startServices(phone);

  await punchQueue.enqueuePunch(
    buildQueuedPunch({ at: buildTimestamp('07:45') }),
  );
  expect(await getNextReminder()).toEqual({
    title: 'You have not punched out',
    at: buildTimestamp('17:15'),
  });

  await punchQueue.enqueuePunch(
    buildQueuedPunch({ type: 'out', at: buildTimestamp('07:46') }),
  );
  expect((await getNextReminder())?.at).toBe(buildTimestamp('07:50', TUESDAY));
});

it('skips cached full-day leave after an offline restart on a later date', async () => {
  phone.apiAdapter.setResponse('GET /me/days', {
    data: [
      buildDay({ date: TUESDAY, leaveType: 'annual' }),
      buildDay({ date: WEDNESDAY, leaveType: 'annual', isHalfDayLeave: true }),
    ],
  });
  await startServices(phone);
  screen.unmount();
  phone.device.network.setOnline(false);
  jest.setSystemTime(Date.now() + 24 * HOUR_MS);

  await startServices(phone);

  expect((await getNextReminder())?.at).toBe(
    buildTimestamp('07:50', WEDNESDAY),
  );
});

it('shows a reminder once although a restart replans it', async () => {
  const handleDisplay = jest.fn();
  phone.device.notifications.onDisplay(handleDisplay);
  await startServices(phone);
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);
  await phone.device.notifications.displayDueNotifications();
  screen.unmount();

  await startServices(phone);
  await phone.device.notifications.displayDueNotifications();

  expect(handleDisplay).toHaveBeenCalledTimes(1);
});

it('rewrites the reminders when the language changes', async () => {
  const { i18n } = await startServices(phone);

  await i18n.changeLanguage('es');

  expect((await getNextReminder())?.title).toBe('Tu turno empieza a las 08:00');
});

it('cancels the reminders when the user turns them off', async () => {
  const { store } = await startServices(phone);
  phone.apiAdapter.setResponse('GET /me', {
    data: buildProfile({ user: { remindersEnabled: false } }),
  });

  store.dispatch(api.util.invalidateTags(['Profile']));

  expect(await getNextReminder()).toBeUndefined();
});

it('cancels the reminders at sign-out', async () => {
  const { auth } = await startServices(phone);

  await auth.signOut();

  expect(await getNextReminder()).toBeUndefined();
});
