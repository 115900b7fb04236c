import type { DeviceServices } from '../../device/DeviceServices';
import type { Unsubscribe } from '../../device/eventEmitter';
import type { SocketConnection } from '../../device/network';
import { computeBackoffMs } from '../../domain/backoff';
import type { TokenStore } from '../auth/createTokenStore';
import { parseServerEvent, type ServerEvent } from './serverEvent';

const INVALID_TOKEN_CLOSE_CODE = 4401;
const CONNECT_TIMEOUT_MS = 20_000;
/** The server sends a heartbeat every 30 seconds. A lost signal often closes nothing. */
const HEARTBEAT_TIMEOUT_MS = 45_000;
const BACKOFF_OPTIONS = { initialDelayMs: 1000, maxDelayMs: 30_000 };

interface EventSocketHandlers {
  onEvent: (event: ServerEvent) => void;
  onDisconnect: () => void;
}

/** Keeps an authenticated socket open, reconnecting with backoff, until the result is called. */
export function connectEventSocket(
  { appInfo, createSocket }: DeviceServices,
  tokenStore: TokenStore,
  { onEvent, onDisconnect }: EventSocketHandlers,
): Unsubscribe {
  const url = `${appInfo.apiUrl.replace(/^http/, 'ws')}/api/v1/ws/events`;
  let socket: SocketConnection | undefined;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  let token = '';
  let failureCount = 0;
  let isStopped = false;

  function restartTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(callback, delayMs);
  }

  function openSocket(): void {
    restartTimer(handleClose, CONNECT_TIMEOUT_MS);
    socket = createSocket(url, {
      onOpen: sendToken,
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function sendToken(): void {
    token = tokenStore.getToken() ?? '';
    socket?.send(JSON.stringify({ token }));
  }

  function handleMessage(text: string): void {
    failureCount = 0;
    restartTimer(handleClose, HEARTBEAT_TIMEOUT_MS);
    const event = parseServerEvent(text);
    if (event) {
      onEvent(event);
    }
  }

  function handleClose(closeCode?: number): void {
    closeSocket();
    if (closeCode === INVALID_TOKEN_CLOSE_CODE) {
      tokenStore.renewToken(token).then(scheduleReconnect, scheduleReconnect);
    } else {
      scheduleReconnect();
    }
  }

  function scheduleReconnect(): void {
    if (!isStopped) {
      failureCount += 1;
      restartTimer(openSocket, computeBackoffMs(failureCount, BACKOFF_OPTIONS));
    }
  }

  function closeSocket(): void {
    clearTimeout(timeoutId);
    socket?.close();
    onDisconnect();
  }

  openSocket();
  return () => {
    isStopped = true;
    closeSocket();
  };
}
