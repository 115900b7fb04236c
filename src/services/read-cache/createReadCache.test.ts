import { v4 as generateUuid } from 'uuid';

import { addDays } from '../../domain/time';
import { api } from '../../store/api';
import { attendanceApi } from '../../store/endpoints/attendance';
import { profileApi } from '../../store/endpoints/profile';
import { buildProfile, MONDAY } from '../../test-support/builders';
import {
  buildErrorResponse,
  createTestPhone,
} from '../../test-support/createTestPhone';

// The store notifies its subscribers of a query's result on the next frame.
const STORE_NOTIFICATION_DELAY_MS = 100;

const { getProfile } = profileApi.endpoints;

async function createPhoneWithCachedProfile() {
  const phone = await createTestPhone();
  const services = await phone.restoreServices();
  services.readCache.watchReads();
  await services.store.dispatch(
    getProfile.initiate(undefined, { subscribe: false }),
  );
  await jest.advanceTimersByTimeAsync(STORE_NOTIFICATION_DELAY_MS);

  async function restoreProfile() {
    const { store } = await phone.restoreServices();
    return getProfile.select()(store.getState()).data;
  }
  return { ...phone, ...services, restoreProfile };
}

it('restores a read after a restart', async () => {
  const { restoreProfile } = await createPhoneWithCachedProfile();

  expect((await restoreProfile()).user.displayName).toBe('Asha Rao');
});

it('stores a read whose refetch begins at once and fails', async () => {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse(
    'GET /me',
    { data: buildProfile() },
    'network_error',
  );
  const { store, readCache } = await phone.restoreServices();
  readCache.watchReads();

  await store.dispatch(getProfile.initiate());
  await store.dispatch(getProfile.initiate(undefined, { forceRefetch: true }));
  await jest.advanceTimersByTimeAsync(STORE_NOTIFICATION_DELAY_MS);

  expect(await phone.device.storage.getAllKeys()).toHaveLength(1);
});

it.each([
  ['a network error', true, 'network_error'],
  ['a 503', true, { status: 503 }],
  ['a 404', false, buildErrorResponse(404, 'not_found')],
])(
  'after %s, falls back to the stored copy of an invalidated read: %s',
  async (_, expected, response) => {
    const { apiAdapter, store } = await createPhoneWithCachedProfile();
    store.dispatch(api.util.invalidateTags(['Profile']));
    apiAdapter.setResponse('GET /me', response);

    await store.dispatch(getProfile.initiate());
    await jest.advanceTimersByTimeAsync(STORE_NOTIFICATION_DELAY_MS);

    const { data, isError } = getProfile.select()(store.getState());
    expect(data !== undefined).toBe(expected);
    expect(isError).toBe(true);
  },
);

it("does not restore another account's reads", async () => {
  const { device, restoreProfile } = await createPhoneWithCachedProfile();

  await device.keystore.saveSession({
    token: 't',
    refreshToken: 'r',
    userId: generateUuid(),
  });

  expect(await restoreProfile()).toBeUndefined();
});

it('drops a stored read that no longer fits its schema', async () => {
  const {
    device: { storage },
    restoreProfile,
  } = await createPhoneWithCachedProfile();
  const [key] = await storage.getAllKeys();

  await storage.setItem(
    key,
    (await storage.getItem(key)).replace('"policy"', '"renamed"'),
  );

  expect(await restoreProfile()).toBeUndefined();
});

it('removes every read at sign-out', async () => {
  const { auth, device } = await createPhoneWithCachedProfile();

  await auth.signOut();

  expect(await device.storage.getAllKeys()).toEqual([]);
});

it('bounds the reads that take arguments, without evicting the profile', async () => {
  const { store, device, restoreProfile } =
    await createPhoneWithCachedProfile();

  for (let dayCount = 0; dayCount < 40; dayCount++) {
    await store.dispatch(
      attendanceApi.endpoints.listDays.initiate({
        from: MONDAY,
        to: addDays(MONDAY, dayCount),
      }),
    );
    await jest.advanceTimersByTimeAsync(STORE_NOTIFICATION_DELAY_MS);
  }

  expect(await device.storage.getAllKeys()).toHaveLength(31);
  expect(await restoreProfile()).toBeDefined();
});
