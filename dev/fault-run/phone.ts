import { setTimeout as sleep } from 'node:timers/promises';

import axios from 'axios';

import {
  type AppServices,
  createAppServices,
} from '../../src/services/createAppServices';
import { createFakeDeviceServices } from '../stand-ins/createFakeDeviceServices';

const sendHttpRequest = axios.getAdapter('http');

/** The app's real services on a phone in memory. Its storage outlives each launch of the app. */
export interface Phone {
  getApp: () => AppServices;
  /** Kills the app, so that it sees no further response, and launches it again. */
  restartApp: () => Promise<void>;
}

export function createPhone(apiUrl: string): Phone {
  const device = createFakeDeviceServices({ appInfo: { apiUrl } });

  function launchApp(): { services: AppServices; killApp: () => void } {
    const controller = new AbortController();
    const { signal } = controller;
    const services = createAppServices({
      ...device,
      httpAdapter: config =>
        sendHttpRequest({ ...config, signal, proxy: false }).finally(() =>
          signal.aborted ? new Promise(() => undefined) : undefined,
        ),
    });
    signal.addEventListener('abort', services.punchQueue.cancelRetry);
    return { services, killApp: () => controller.abort() };
  }

  let app = launchApp();
  return {
    getApp: () => app.services,
    async restartApp() {
      // The stand-ins' storage finishes in microtasks, so after this the app can only be waiting.
      await sleep(0);
      app.killApp();
      app = launchApp();
      await app.services.punchQueue.restoreQueue();
      await app.services.auth.restoreSession();
      void app.services.punchQueue.flushQueue();
    },
  };
}
