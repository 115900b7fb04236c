import { AxiosError } from 'axios';
import type { AxiosAdapter, InternalAxiosRequestConfig } from 'axios';

import { createEventEmitter } from '../../src/device/eventEmitter';
import type { CreateSocket, NetworkService } from '../../src/device/network';

const ABNORMAL_CLOSE_CODE = 1006;

export interface FakeNetwork extends NetworkService {
  isOnline: () => boolean;
  /** Going offline also fails HTTP requests and closes sockets. */
  setOnline: (isOnline: boolean) => void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEventEmitter<boolean>();
  let isOnline = true;

  return {
    watchConnectivity(listener) {
      let isSubscribed = true;
      const unsubscribe = changes.subscribe(listener);
      void Promise.resolve().then(() => isSubscribed && listener(isOnline));
      return () => {
        isSubscribed = false;
        unsubscribe();
      };
    },
    isOnline: () => isOnline,
    setOnline(value) {
      if (value !== isOnline) {
        isOnline = value;
        changes.emit(isOnline);
      }
    },
  };
}

/** Fails requests while `network` is offline, and loses the response of one that was in flight. */
export function bindHttpAdapter(
  network: FakeNetwork,
  adapter: AxiosAdapter,
): AxiosAdapter {
  function assertOnline(config: InternalAxiosRequestConfig): void {
    if (!network.isOnline()) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
  }

  return async config => {
    assertOnline(config);
    return adapter(config).finally(() => assertOnline(config));
  };
}

/** Refuses connections while `network` is offline, and drops open ones when it goes offline. */
export function bindSocketFactory(
  network: FakeNetwork,
  createSocket: CreateSocket,
): CreateSocket {
  return (url, handlers) => {
    const socket = network.isOnline()
      ? createSocket(url, { ...handlers, onClose: handleClose })
      : null;
    const unsubscribe = network.watchConnectivity(isOnline => {
      if (!isOnline || !socket) {
        socket?.close();
        handleClose(ABNORMAL_CLOSE_CODE);
      }
    });

    function handleClose(closeCode: number | undefined): void {
      unsubscribe();
      handlers.onClose(closeCode);
    }

    return {
      send: text => socket?.send(text),
      close() {
        unsubscribe();
        socket?.close();
      },
    };
  };
}
