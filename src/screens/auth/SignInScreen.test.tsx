import { fireEvent, screen } from '@testing-library/react-native';

import { COMPANY } from '../../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';
import { pressControl, renderApp } from '../../test-support/renderApp';

async function submitCredentials({
  companyCode = 'acme',
  resolveResponse = { data: COMPANY },
  loginResponse,
}) {
  const phone = await createTestPhone({ isSignedIn: false });
  phone.apiAdapter.setResponse('POST /auth/resolve', resolveResponse);
  phone.apiAdapter.setResponse('POST /auth/login', loginResponse);
  await renderApp(phone);
  fireEvent.changeText(screen.getByLabelText('Company code'), companyCode);
  fireEvent.changeText(screen.getByLabelText('Username'), 'a.rao');
  fireEvent.changeText(screen.getByLabelText('Password'), 'secret');
  await pressControl('Sign in');
}

it.each([
  ['Enter 3 to 12 letters or digits', { companyCode: 'a!' }],
  [
    'Unknown company code',
    { resolveResponse: buildErrorResponse(404, 'unknown_company_code') },
  ],
  [
    'Invalid credentials',
    { loginResponse: buildErrorResponse(401, 'invalid_credentials') },
  ],
  [
    'Account disabled',
    { loginResponse: buildErrorResponse(403, 'account_disabled') },
  ],
  ['Connection needed to sign in', { resolveResponse: 'network_error' }],
])('shows "%s" and keeps the input', async (expectedMessage, scenario) => {
  await submitCredentials(scenario);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('a.rao');
});

it('explains a sign-in that an ended session has forced', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse(
    'GET /me',
    buildErrorResponse(401, 'invalid_token'),
  );
  phone.apiAdapter.setResponse(
    'POST /auth/refresh',
    buildErrorResponse(401, 'invalid_token'),
  );

  await renderApp(phone);

  expect(screen.getByText(/Please sign in again/)).toBeOnTheScreen();
});
