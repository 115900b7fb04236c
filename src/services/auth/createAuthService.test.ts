import { v4 as generateUuid } from 'uuid';

import { profileApi } from '../../store/endpoints/profile';
import { selectSessionStatus } from '../../store/sessionSlice';
import {
  ASSIGNMENT,
  buildProfile,
  buildQueuedPunch,
} from '../../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
  signInAs,
} from '../../test-support/createTestPhone';

const TOKEN_REFUSED = buildErrorResponse(401, 'invalid_token');

async function createSignedInServices() {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse('POST /auth/refresh', {
    data: { token: 'token-2' },
  });
  const services = await phone.restoreServices();
  return {
    ...phone,
    ...services,
    fetchProfile: () =>
      services.store.dispatch(profileApi.endpoints.getProfile.initiate()),
    getStatus: () => selectSessionStatus(services.store.getState()),
  };
}

function delayResponse(response, delayMs) {
  return () => new Promise(resolve => setTimeout(resolve, delayMs, response));
}

it('repeats a refused request with a refreshed token', async () => {
  const { apiAdapter, fetchProfile } = await createSignedInServices();
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED, { data: buildProfile() });

  const { isSuccess } = await fetchProfile();

  expect(isSuccess).toBe(true);
  expect(apiAdapter.listRequests('GET /me').map(({ token }) => token)).toEqual([
    'token-1',
    'token-2',
  ]);
});

it('shares one refresh between simultaneous requests', async () => {
  const { apiAdapter, fetchProfile, store } = await createSignedInServices();
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED, { data: buildProfile() });
  apiAdapter.setResponse('GET /me/assignments', TOKEN_REFUSED, {
    data: [ASSIGNMENT],
  });

  await Promise.all([
    fetchProfile(),
    store.dispatch(profileApi.endpoints.listOwnAssignments.initiate()),
  ]);

  expect(apiAdapter.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it.each([
  ['a network error', 'network_error'],
  ['a server error', { status: 503 }],
  ["a captive portal's 401", { status: 401, data: '<html>' }],
])('stays signed in when the refresh meets %s', async (_, response) => {
  const { apiAdapter, fetchProfile, getStatus } =
    await createSignedInServices();
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED);
  apiAdapter.setResponse('POST /auth/refresh', response);

  await fetchProfile();

  expect(getStatus()).toBe('signed_in');
});

it('ends the session when the refresh token is refused', async () => {
  const { apiAdapter, fetchProfile, getStatus } =
    await createSignedInServices();
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED);
  apiAdapter.setResponse('POST /auth/refresh', TOKEN_REFUSED);

  await fetchProfile();

  expect(getStatus()).toBe('expired');
});

it('ends the session after one refresh when the new token is refused too', async () => {
  const { apiAdapter, fetchProfile, getStatus } =
    await createSignedInServices();
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED);

  await fetchProfile();

  expect(getStatus()).toBe('expired');
  expect(apiAdapter.listRequests('POST /auth/refresh')).toHaveLength(1);
});

it("does not repeat one account's punch with the next account's token", async () => {
  const context = await createSignedInServices();
  context.apiAdapter.setResponse(
    'POST /punches',
    delayResponse(TOKEN_REFUSED, 1000),
  );
  await context.punchQueue.enqueuePunch(buildQueuedPunch());
  void context.punchQueue.flushQueue();
  await jest.advanceTimersByTimeAsync(1);

  await signInAs(context, generateUuid());
  await jest.advanceTimersByTimeAsync(1000);

  expect(
    context.apiAdapter.listRequests('POST /punches').map(({ token }) => token),
  ).toEqual(['token-1']);
});

it('stays signed in when the old tokens are refused during a password change', async () => {
  const { apiAdapter, auth, device, fetchProfile, getStatus } =
    await createSignedInServices();
  const newTokens = { token: 'token-9', refreshToken: 'refresh-9' };
  apiAdapter.setResponse(
    'POST /auth/password',
    delayResponse({ data: newTokens }, 1000),
  );
  apiAdapter.setResponse('GET /me', TOKEN_REFUSED);
  apiAdapter.setResponse('POST /auth/refresh', TOKEN_REFUSED);

  void auth.changePassword({ currentPassword: 'old', newPassword: 'new' });
  await fetchProfile();
  await jest.advanceTimersByTimeAsync(1000);

  expect(getStatus()).toBe('signed_in');
  expect(await device.keystore.getSession()).toMatchObject(newTokens);
});

it('clears the keystore at sign-out while offline', async () => {
  const { auth, device } = await createSignedInServices();
  device.network.setOnline(false);

  await auth.signOut();

  expect(await device.keystore.getSession()).toBeNull();
});

it('signs in although the keystore cannot be written', async () => {
  const context = await createSignedInServices();
  jest
    .spyOn(context.device.keystore, 'saveSession')
    .mockRejectedValue(new Error('keystore failure'));

  await signInAs(context, generateUuid());

  expect(context.getStatus()).toBe('signed_in');
});
