import type { ServerResponse } from 'node:http';

import type { Faults } from './faultInjector';

export interface HttpResponse {
  status: number;
  body: Buffer;
}

/** One request of a phone, held by the proxy. */
export interface Exchange {
  client: ServerResponse;
  /** Sends the request to the server. Resolves to a 502 if the server fails, as nginx does. */
  forwardRequest: () => Promise<HttpResponse>;
  /** Sends the start of the request's body, and then closes the connection. */
  forwardPartialRequest: () => Promise<unknown>;
  sendResponse: (response: HttpResponse) => void;
  waitRandomDelay: () => Promise<void>;
  /** The latest response that acknowledged a punch. */
  previousResponse: HttpResponse;
}

export const CAPTIVE_PORTAL_RESPONSE: HttpResponse = {
  status: 200,
  body: Buffer.from('<html>Sign in to the Wi-Fi</html>'),
};

export const NETWORK_FAULTS: Faults<Exchange> = {
  'request dropped'({ client }) {
    client.destroy();
  },
  async 'request truncated'({ client, forwardPartialRequest }) {
    await forwardPartialRequest();
    client.destroy();
  },
  async 'request delayed'({ forwardRequest, sendResponse, waitRandomDelay }) {
    await waitRandomDelay();
    sendResponse(await forwardRequest());
  },
  async 'request delivered after a disconnect'(exchange) {
    exchange.client.destroy();
    await exchange.waitRandomDelay();
    await exchange.forwardRequest();
  },
  async 'request repeated'({ forwardRequest, sendResponse }) {
    const [, response] = await Promise.all([
      forwardRequest(),
      forwardRequest(),
    ]);
    sendResponse(response);
  },
  async 'response dropped'({ client, forwardRequest }) {
    await forwardRequest();
    client.destroy();
  },
  async 'response truncated'({ client, forwardRequest }) {
    const { status, body } = await forwardRequest();
    client.writeHead(status, { 'Content-Length': body.length });
    client.write(body.subarray(0, -1), () => client.destroy());
  },
  async 'response delayed'({ forwardRequest, sendResponse, waitRandomDelay }) {
    const response = await forwardRequest();
    await waitRandomDelay();
    sendResponse(response);
  },
  'earlier response repeated'({ sendResponse, previousResponse }) {
    sendResponse(previousResponse);
  },
  'captive portal answered'({ sendResponse }) {
    sendResponse(CAPTIVE_PORTAL_RESPONSE);
  },
};
