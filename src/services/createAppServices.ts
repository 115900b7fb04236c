import type { i18n as I18n } from 'i18next';

import { createApiClient, createPublicApiClient } from '../api/createApiClient';
import type { DeviceServices } from '../device/DeviceServices';
import type { PushGateway } from '../device/notifications';
import { createI18n } from '../i18n/createI18n';
import { resolveLanguage } from '../i18n/languages';
import { type AppStore, createStore } from '../store/createStore';
import { type AuthService, createAuthService } from './auth/createAuthService';
import { createTokenStore, type TokenStore } from './auth/createTokenStore';
import {
  createEventStream,
  type EventStream,
} from './events/createEventStream';
import { createPushSource } from './events/systemNotifications';
import {
  createPunchQueue,
  type PunchQueue,
} from './punch-queue/createPunchQueue';
import { createReadCache, type ReadCache } from './read-cache/createReadCache';

export interface AppServices {
  device: DeviceServices;
  store: AppStore;
  i18n: I18n;
  tokenStore: TokenStore;
  auth: AuthService;
  readCache: ReadCache;
  punchQueue: PunchQueue;
  eventStream: EventStream;
  pushGateway: PushGateway;
}

/** Wires the services together. Nothing runs until `startAppServices`. */
export function createAppServices(device: DeviceServices): AppServices {
  const connection = {
    apiUrl: device.appInfo.apiUrl,
    httpAdapter: device.httpAdapter,
  };
  const publicClient = createPublicApiClient(connection);
  const tokenStore = createTokenStore(device, publicClient);
  const apiClient = createApiClient(connection, tokenStore);
  const store = createStore(device.storage, { apiClient });
  const readCache = createReadCache(device, store);
  const i18n = createI18n(resolveLanguage(device.appInfo.languageTags));
  const eventStream = createEventStream(device, store, tokenStore);

  return {
    device,
    store,
    i18n,
    tokenStore,
    auth: createAuthService({
      device,
      store,
      tokenStore,
      readCache,
      apiClient,
      publicClient,
    }),
    readCache,
    punchQueue: createPunchQueue(device, store, apiClient),
    eventStream,
    pushGateway: device.createPushGateway(
      createPushSource(eventStream, store, i18n),
    ),
  };
}
