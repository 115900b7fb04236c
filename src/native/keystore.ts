import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import { z } from 'zod';

import type {
  Keystore,
  KeyValueStorage,
  StoredSession,
} from '../device/storage';

const SERVICE = 'com.crewmark.app.session';
const INSTALL_MARKER_KEY = 'hasStoredSession';

const sessionSchema = z.object({
  token: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});

function parseSession(json: string): StoredSession | null {
  try {
    return sessionSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** iOS keeps keychain items after an uninstall. `installationStorage` does not, which identifies a leftover session. */
export function createKeystore(installationStorage: KeyValueStorage): Keystore {
  return {
    async getSession() {
      if ((await installationStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await resetGenericPassword({ service: SERVICE });
        return null;
      }
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? parseSession(credentials.password) : null;
    },
    async saveSession(session) {
      const result = await setGenericPassword(
        'session',
        JSON.stringify(session),
        {
          service: SERVICE,
          accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
        },
      );
      if (!result) {
        throw new Error(`The keystore refused to store service=${SERVICE}`);
      }
      await installationStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },
    async clearSession() {
      // Either deletion alone keeps the session from being restored.
      await Promise.all([
        installationStorage.removeItem(INSTALL_MARKER_KEY),
        resetGenericPassword({ service: SERVICE }),
      ]);
    },
  };
}
