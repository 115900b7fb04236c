import type { Subscribe } from './eventEmitter';

export interface NetworkService {
  /**
   * Reports whether the phone is online: once soon after subscribing, then on each change.
   * The system can be wrong, so use it to trigger a request and never to forbid one.
   */
  watchConnectivity: Subscribe<boolean>;
}

export interface SocketHandlers {
  onOpen: () => void;
  onMessage: (text: string) => void;
  /** Called once when the connection fails or is lost, but not after the caller's own `close`. */
  onClose: (closeCode: number | undefined) => void;
}

export interface SocketConnection {
  /** Call only after `onOpen`. */
  send: (text: string) => void;
  close: () => void;
}

export type CreateSocket = (
  url: string,
  handlers: SocketHandlers,
) => SocketConnection;

/** Connects with the runtime's global `WebSocket`. */
export const createWebSocket: CreateSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  // A close event follows every error event, so errors need no handler.
  socket.onclose = event => handlers.onClose(event.code);
  return {
    send: text => socket.send(text),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
