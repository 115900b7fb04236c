import { act, screen } from '@testing-library/react-native';

import { punchesStored } from '../../store/punchQueueSlice';
import {
  buildProfile,
  buildQueuedPunch,
  buildTimestamp,
  USER_ID,
} from '../../test-support/builders';
import {
  createTestPhone,
  type TestPhone,
} from '../../test-support/createTestPhone';
import { pressControl, renderApp } from '../../test-support/renderApp';

const neverRespond = () => new Promise<never>(() => {});

async function openSettings(phone: TestPhone) {
  const services = await renderApp(phone);
  await pressControl('Settings');
  return services;
}

function getRemindersSwitch() {
  return screen.getByRole('switch', { name: 'Punch reminders' });
}

it('moves a switch before the server answers', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('PATCH /me', neverRespond);
  await openSettings(phone);

  await pressControl('Punch reminders', 'switch');

  expect(getRemindersSwitch()).not.toBeChecked();
  expect(phone.apiAdapter.listRequests('PATCH /me')[0]?.body).toEqual({
    remindersEnabled: false,
  });
});

it('keeps a saved switch while the profile is being refetched', async () => {
  const phone = await createTestPhone();
  await openSettings(phone);
  phone.apiAdapter.setResponse('GET /me', neverRespond);
  phone.apiAdapter.setResponse('PATCH /me', {
    data: buildProfile({ user: { remindersEnabled: false } }),
  });

  await pressControl('Punch reminders', 'switch');

  expect(getRemindersSwitch()).not.toBeChecked();
});

it('moves a switch back and says why when saving fails', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('PATCH /me', 'network_error');
  await openSettings(phone);

  await pressControl('Punch reminders', 'switch');

  expect(getRemindersSwitch()).toBeChecked();
  expect(screen.getByText(/^Not saved. No connection/)).toBeOnTheScreen();
});

it('links to the system settings when notifications are blocked', async () => {
  const phone = await createTestPhone();
  const onOpenSettings = jest.fn();
  phone.device.permissions.setStatus('notifications', 'blocked');
  phone.device.permissions.onOpenSettings(onOpenSettings);
  await openSettings(phone);

  await pressControl('Turn on');

  expect(onOpenSettings).toHaveBeenCalledTimes(1);
});

it('removes the hint once notifications are allowed', async () => {
  const phone = await createTestPhone();
  phone.device.permissions.setStatus('notifications', 'requestable');
  await openSettings(phone);

  await pressControl('Turn on');

  expect(screen.queryByText(/^Notifications are off/)).toBeNull();
});

it('keeps the appearance after a restart', async () => {
  const phone = await createTestPhone();
  await openSettings(phone);
  await pressControl(/^Appearance/);
  await pressControl('Dark', 'radio');
  screen.unmount();

  await openSettings(phone);

  expect(screen.getByRole('button', { name: /^Appearance/ })).toHaveTextContent(
    /Dark/,
  );
});

it('deletes the face data after a confirmation', async () => {
  const profile = buildProfile({ faceEnrolledAt: buildTimestamp('07:00') });
  const phone = await createTestPhone({ profile });
  phone.apiAdapter.setResponse(`DELETE /faces/${USER_ID}`, { status: 204 });
  await openSettings(phone);
  await pressControl(/^Face data/);
  await pressControl(/^Delete face data/);
  phone.apiAdapter.setResponse('GET /me', { data: buildProfile() });

  await pressControl('Delete');

  expect(screen.getByRole('button', { name: /^Face data/ })).toHaveTextContent(
    /Not enrolled/,
  );
});

it('counts pending punches in the Sync row and warns of them at sign-out', async () => {
  const { store } = await openSettings(await createTestPhone());
  act(
    () =>
      void store.dispatch(
        punchesStored([buildQueuedPunch(), buildQueuedPunch()]),
      ),
  );

  await pressControl('Sign out');

  expect(screen.getByText('2 pending')).toBeOnTheScreen();
  expect(
    screen.getByRole('heading', { name: '2 punches pending sync' }),
  ).toBeOnTheScreen();
});
