import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import { createFakeStorage } from '../../dev/stand-ins/fakeStorage';
import { createKeystore } from './keystore';

const mockItems = new Map();

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockItems.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(
    async (username, password, { service, storage }) => {
      mockItems.set(service, { username, password });
      return { service, storage };
    },
  ),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockItems.delete(service),
  ),
}));

const SESSION = { token: 'access', refreshToken: 'refresh', userId: 'user-1' };

function createInstallation() {
  return createKeystore(createFakeStorage(new Map()));
}

beforeEach(() => mockItems.clear());

it('returns the saved session', async () => {
  const keystore = createInstallation();

  await keystore.saveSession(SESSION);

  expect(await keystore.getSession()).toEqual(SESSION);
});

it('returns null after the session is cleared', async () => {
  const keystore = createInstallation();
  await keystore.saveSession(SESSION);

  await keystore.clearSession();

  expect(await keystore.getSession()).toBeNull();
});

it('deletes a session left by an earlier installation', async () => {
  await createInstallation().saveSession(SESSION);

  expect(await createInstallation().getSession()).toBeNull();
  expect(mockItems.size).toBe(0);
});

it('stores the session on this device only, without a biometric prompt', async () => {
  await createInstallation().saveSession(SESSION);

  expect(setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the keystore refuses a write', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(createInstallation().saveSession(SESSION)).rejects.toThrow(
    'refused',
  );
});

it('does not mistake a read failure for a missing session', async () => {
  const keystore = createInstallation();
  await keystore.saveSession(SESSION);
  getGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(keystore.getSession()).rejects.toThrow('Keystore is locked');
});

it('stays signed out when the keystore fails to delete the session', async () => {
  const keystore = createInstallation();
  await keystore.saveSession(SESSION);
  resetGenericPassword.mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(keystore.clearSession()).rejects.toThrow('Keystore is locked');

  expect(await keystore.getSession()).toBeNull();
});
