import axios, { isAxiosError } from 'axios';
import type { AxiosAdapter, AxiosInstance } from 'axios';

import { toApiError } from './apiError';
import { type Client, createClient } from './generated/client';

const REQUEST_TIMEOUT_MS = 20_000;
const BEARER_PREFIX = 'Bearer ';

export type ApiClient = Client;

export interface ApiConnection {
  apiUrl: string;
  httpAdapter: AxiosAdapter;
}

interface TokenSource {
  getToken: () => string | null;
  /** Resolves to the token for a second attempt, or to null if there must be none. */
  renewToken: (refusedToken: string) => Promise<string | null>;
  /** Called when a renewed token is refused too. */
  onUnauthorized: (refusedToken: string) => void;
}

/** Creates a client for the routes that take no bearer token. */
export function createPublicApiClient(connection: ApiConnection): ApiClient {
  return wrapAxiosInstance(connection, createAxiosInstance(connection));
}

/** Creates a client that sends the bearer token, and repeats a request once after a 401. */
export function createApiClient(
  connection: ApiConnection,
  { getToken, renewToken, onUnauthorized }: TokenSource,
): ApiClient {
  const instance = createAxiosInstance(connection);
  const retryInstance = createAxiosInstance(connection);

  instance.interceptors.request.use(config => {
    config.headers.setAuthorization(BEARER_PREFIX + (getToken() ?? ''));
    return config;
  });

  instance.interceptors.response.use(undefined, async (error: unknown) => {
    const refusedToken = getRefusedToken(error);
    // A failed renewal reports the original 401. Its own 4xx would look like a refused punch.
    const token = refusedToken
      ? await renewToken(refusedToken).catch(() => null)
      : null;
    if (!token || !isAxiosError(error) || !error.config) {
      throw error;
    }
    error.config.headers.setAuthorization(BEARER_PREFIX + token);
    return retryInstance.request(error.config);
  });

  retryInstance.interceptors.response.use(undefined, (error: unknown) => {
    const refusedToken = getRefusedToken(error);
    if (refusedToken) {
      onUnauthorized(refusedToken);
    }
    throw error;
  });

  return wrapAxiosInstance(connection, instance);
}

/** Returns the token that the API refused. A 401 from a captive portal refuses nothing. */
function getRefusedToken(error: unknown): string | null {
  if (!isAxiosError(error) || toApiError(error).code !== 'invalid_token') {
    return null;
  }
  const header = error.config?.headers.get('Authorization');
  return typeof header === 'string' ? header.slice(BEARER_PREFIX.length) : null;
}

function createAxiosInstance({ httpAdapter }: ApiConnection): AxiosInstance {
  return axios.create({ adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });
}

function wrapAxiosInstance(
  { apiUrl }: ApiConnection,
  instance: AxiosInstance,
): ApiClient {
  return createClient({ axios: instance, baseURL: apiUrl, throwOnError: true });
}
