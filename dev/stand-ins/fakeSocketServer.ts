import type { CreateSocket } from '../../src/device/network';

/** The server's end of one connection. */
export interface FakeSocket {
  url: string;
  /** What the app has sent. */
  receivedMessages: string[];
  isClosed: boolean;
  acceptConnection: () => void;
  sendMessage: (text: string) => void;
  closeConnection: (closeCode?: number) => void;
}

export interface FakeSocketServer {
  createSocket: CreateSocket;
  /** Every connection that the app has opened, oldest first. Each is pending until accepted. */
  sockets: FakeSocket[];
}

export function createFakeSocketServer(): FakeSocketServer {
  const sockets: FakeSocket[] = [];

  const createSocket: CreateSocket = (url, handlers) => {
    const getHandlers = (): typeof handlers | null =>
      socket.isClosed ? null : handlers;
    const socket: FakeSocket = {
      url,
      receivedMessages: [],
      isClosed: false,
      acceptConnection: () => getHandlers()?.onOpen(),
      sendMessage: text => getHandlers()?.onMessage(text),
      closeConnection(closeCode) {
        getHandlers()?.onClose(closeCode);
        socket.isClosed = true;
      },
    };
    sockets.push(socket);
    return {
      send: text => void socket.receivedMessages.push(text),
      close() {
        socket.isClosed = true;
      },
    };
  };

  return { createSocket, sockets };
}
