import { fireEvent, screen } from '@testing-library/react-native';

import type { FakeResponse } from '../../../dev/stand-ins/FakeApiAdapter';
import { createTestPhone } from '../../test-support/createTestPhone';
import {
  advanceTime,
  pressControl,
  renderApp,
} from '../../test-support/renderApp';

async function submitPasswords(
  response: FakeResponse,
  newPassword = 'new secret',
  confirmation = newPassword,
) {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /auth/password', response);
  await renderApp(phone);
  await pressControl('Settings');
  await pressControl('Change password');
  fireEvent.changeText(screen.getByLabelText('Current password'), 'old secret');
  fireEvent.changeText(screen.getByLabelText('New password'), newPassword);
  fireEvent.changeText(
    screen.getByLabelText('Repeat new password'),
    confirmation,
  );
  await advanceTime();
  await pressControl('Save password');
  return phone;
}

function buildFieldRefusal(fields: Record<string, string[]>): FakeResponse {
  return {
    status: 400,
    data: { code: 'validation_error', detail: '', fields },
  };
}

it.each([
  ['Use at least 8 characters', 'short', 'short'],
  ['The two new passwords don’t match', 'new secret', 'new secrte'],
  [
    'Choose a password that differs from the current one',
    'old secret',
    'old secret',
  ],
])(
  'sends nothing and says "%s"',
  async (message, newPassword, confirmation) => {
    const phone = await submitPasswords(
      'network_error',
      newPassword,
      confirmation,
    );

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(phone.apiAdapter.listRequests('POST /auth/password')).toEqual([]);
  },
);

it.each<[RegExp, FakeResponse]>([
  [
    /not your current password/,
    buildFieldRefusal({ currentPassword: ['incorrect_password'] }),
  ],
  [
    /too easy to guess/,
    buildFieldRefusal({ newPassword: ['password_too_common'] }),
  ],
  [/^No connection/, 'network_error'],
])('keeps the input and shows %s', async (message, response) => {
  await submitPasswords(response);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getAllByDisplayValue('new secret')).toHaveLength(2);
});
