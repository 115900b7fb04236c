import type { ApiClient } from '../../api/createApiClient';
import {
  changePassword,
  resolveCompany,
  signIn,
  signOut,
} from '../../api/generated/sdk.gen';
import type {
  Company,
  PasswordChangeRequest,
} from '../../api/generated/types.gen';
import type { DeviceServices } from '../../device/DeviceServices';
import type { AppStore } from '../../store/createStore';
import { preferencesChanged } from '../../store/preferencesSlice';
import { sessionChanged } from '../../store/sessionSlice';
import type { ReadCache } from '../read-cache/createReadCache';
import type { TokenStore } from './createTokenStore';

export interface Credentials {
  companyCode: string;
  username: string;
  password: string;
}

/** A failed request rejects with an error for `toApiError`. */
export interface AuthService {
  restoreSession: () => Promise<void>;
  /** Restores the session if the keystore could not be read before, as on a locked iPhone. */
  retryRestore: () => Promise<void>;
  fetchCompany: (companyCode: string) => Promise<Company>;
  signIn: (credentials: Credentials) => Promise<void>;
  /** Works offline. Queued punches stay on the phone until their account signs in again. */
  signOut: () => Promise<void>;
  changePassword: (passwords: PasswordChangeRequest) => Promise<void>;
}

interface AuthDependencies {
  device: DeviceServices;
  store: AppStore;
  tokenStore: TokenStore;
  readCache: ReadCache;
  apiClient: ApiClient;
  publicClient: ApiClient;
}

export function createAuthService({
  device,
  store,
  tokenStore,
  readCache,
  apiClient,
  publicClient,
}: AuthDependencies): AuthService {
  const { reportError } = device.crashReporter;
  let isChangingPassword = false;
  let hasRestoreFailed = false;

  async function restoreSession(): Promise<void> {
    hasRestoreFailed = false;
    const session = await tokenStore.loadSession().catch((error: unknown) => {
      hasRestoreFailed = true;
      reportError(error);
    });
    if (session) {
      await readCache.restoreReads(session.userId).catch(reportError);
      store.dispatch(
        sessionChanged({ status: 'signed_in', userId: session.userId }),
      );
    } else {
      store.dispatch(sessionChanged({ status: 'signed_out', userId: null }));
    }
  }

  async function endSession(status: 'signed_out' | 'expired'): Promise<void> {
    store.dispatch(sessionChanged({ status, userId: null }));
    await Promise.all([
      tokenStore.clearSession(),
      readCache.clearReads(),
      device.clearPhotoCache(),
    ]).catch(reportError);
  }

  async function fetchCompany(code: string): Promise<Company> {
    const { data } = await resolveCompany({
      client: publicClient,
      body: { code },
    });
    return data;
  }

  tokenStore.watchExpiry(() => {
    // A password change revokes the old tokens before its response delivers the new ones.
    if (!isChangingPassword) {
      void endSession('expired');
    }
  });

  return {
    fetchCompany,
    restoreSession,

    async retryRestore() {
      if (hasRestoreFailed) {
        await restoreSession();
      }
    },

    async signIn({ companyCode, username, password }) {
      const company = await fetchCompany(companyCode);
      const body = { companyId: company.id, username, password };
      const { data } = await signIn({ client: publicClient, body });
      const { token, refreshToken, user } = data;
      hasRestoreFailed = false;
      await tokenStore.saveSession({ token, refreshToken, userId: user.id });
      store.dispatch(preferencesChanged({ companyCode: company.code }));
      store.dispatch(
        sessionChanged({ status: 'signed_in', userId: user.id, isNew: true }),
      );
    },

    async signOut() {
      const refreshToken = tokenStore.getSession()?.refreshToken;
      await endSession('signed_out');
      if (refreshToken) {
        // Offline, the token is not revoked, but this phone no longer has it.
        void signOut({
          client: publicClient,
          body: { refreshToken },
          throwOnError: false,
        });
      }
    },

    async changePassword(body) {
      const userId = tokenStore.getSession()?.userId;
      isChangingPassword = true;
      try {
        const { data } = await changePassword({ client: apiClient, body });
        if (userId && userId === tokenStore.getSession()?.userId) {
          await tokenStore.saveSession({ ...data, userId });
        }
      } finally {
        isChangingPassword = false;
      }
    },
  };
}
