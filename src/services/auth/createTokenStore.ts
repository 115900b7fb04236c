import { toApiError } from '../../api/apiError';
import type { ApiClient } from '../../api/createApiClient';
import { refreshAccessToken } from '../../api/generated/sdk.gen';
import type { DeviceServices } from '../../device/DeviceServices';
import { createEventEmitter, type Subscribe } from '../../device/eventEmitter';
import type { StoredSession } from '../../device/storage';

/** Holds the tokens, in the keystore and in memory. They never enter the Redux store. */
export interface TokenStore {
  loadSession: () => Promise<StoredSession | null>;
  saveSession: (session: StoredSession) => Promise<void>;
  clearSession: () => Promise<void>;
  getSession: () => StoredSession | null;
  getToken: () => string | null;
  /**
   * Resolves to a newer access token than `refusedToken`, or to null if its session is over.
   * Rejects when the server cannot be reached, which signs nobody out.
   */
  renewToken: (refusedToken: string) => Promise<string | null>;
  /** Reports that the server refused `token` although it was just renewed. */
  onUnauthorized: (token: string) => void;
  /** Notifies when the server no longer accepts the current session. */
  watchExpiry: Subscribe<void>;
}

export function createTokenStore(
  { keystore, crashReporter }: DeviceServices,
  publicClient: ApiClient,
): TokenStore {
  const expiry = createEventEmitter<void>();
  // A request that began under one account must never be repeated with another's token.
  const sessionTokens = new Set<string>();
  let session: StoredSession | null = null;
  let pendingRefresh: Promise<void> | null = null;

  function setSession(nextSession: StoredSession | null): void {
    if (nextSession?.userId !== session?.userId) {
      sessionTokens.clear();
    }
    if (nextSession) {
      sessionTokens.add(nextSession.token);
    }
    session = nextSession;
  }

  async function saveSession(nextSession: StoredSession): Promise<void> {
    setSession(nextSession);
    // If the keystore fails, the session still works until the app is closed.
    await keystore.saveSession(nextSession).catch(crashReporter.reportError);
  }

  function onUnauthorized(token: string): void {
    if (token === session?.token) {
      expiry.emit();
    }
  }

  async function refreshSession(expiredSession: StoredSession): Promise<void> {
    try {
      const body = { refreshToken: expiredSession.refreshToken };
      const { data } = await refreshAccessToken({ client: publicClient, body });
      if (session === expiredSession) {
        await saveSession({ ...expiredSession, token: data.token });
      }
    } catch (error) {
      if (toApiError(error).code !== 'invalid_token') {
        throw error;
      }
      onUnauthorized(expiredSession.token);
    } finally {
      pendingRefresh = null;
    }
  }

  return {
    async loadSession() {
      setSession(await keystore.getSession());
      return session;
    },
    saveSession,
    async clearSession() {
      setSession(null);
      await keystore.clearSession();
    },
    getSession: () => session,
    getToken: () => session?.token ?? null,
    async renewToken(refusedToken) {
      if (session?.token === refusedToken) {
        pendingRefresh ??= refreshSession(session);
        await pendingRefresh;
      }
      const isRenewed =
        sessionTokens.has(refusedToken) && session?.token !== refusedToken;
      return isRenewed && session ? session.token : null;
    },
    onUnauthorized,
    watchExpiry: expiry.subscribe,
  };
}
