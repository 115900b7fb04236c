import { once } from 'node:events';
import http, { type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer as readBuffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import type { FaultInjector } from './faultInjector';
import {
  CAPTIVE_PORTAL_RESPONSE,
  type Exchange,
  type HttpResponse,
} from './networkFaults';
import type { Random } from './random';

const FAULT_PERCENTAGE = 30;
const MAX_DELAY_MS = 2000;
const BAD_GATEWAY_RESPONSE = { status: 502, body: Buffer.from('Bad Gateway') };

export interface FaultProxy {
  url: string;
  startFaults: (injector: FaultInjector<Exchange>) => void;
  /** Resolves once the server has answered every request, delayed ones included. */
  waitUntilIdle: () => Promise<unknown>;
}

async function sendRequest(
  socketPath: string,
  { method, url, headers }: IncomingMessage,
  body: Buffer,
): Promise<HttpResponse> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    const options = { socketPath, method, path: url, headers, agent: false };
    const request = http.request(options, resolve).on('error', reject);
    request.setHeader('X-Forwarded-Proto', 'https');
    // Without the half-close, the server would wait for the rest of a truncated body.
    request.end(body, () => request.socket?.end());
  });
  return {
    status: Number(response.statusCode),
    body: await readBuffer(response),
  };
}

/** Listens on a free loopback port, and forwards to the server at `socketPath`. */
export async function startProxy(
  socketPath: string,
  random: Random,
): Promise<FaultProxy> {
  const handledRequests: Promise<unknown>[] = [];
  let faultInjector: FaultInjector<Exchange> | null = null;
  let previousResponse = CAPTIVE_PORTAL_RESPONSE;

  async function handleRequest(
    request: IncomingMessage,
    client: ServerResponse,
  ): Promise<void> {
    const body = await readBuffer(request);
    const forwardBytes = (length: number): Promise<HttpResponse> =>
      sendRequest(socketPath, request, body.subarray(0, length)).catch(
        () => BAD_GATEWAY_RESPONSE,
      );
    const exchange: Exchange = {
      client,
      previousResponse,
      forwardRequest: () => forwardBytes(body.length),
      forwardPartialRequest: () =>
        forwardBytes(random.drawInteger(body.length)),
      sendResponse(response) {
        previousResponse =
          response.status === 201 ? response : previousResponse;
        client.writeHead(response.status).end(response.body);
      },
      waitRandomDelay: () => sleep(random.drawInteger(MAX_DELAY_MS)),
    };
    if (faultInjector && random.drawInteger(100) < FAULT_PERCENTAGE) {
      await faultInjector.injectFault(exchange);
    } else {
      exchange.sendResponse(await exchange.forwardRequest());
    }
  }

  const server = http.createServer((request, client) => {
    // Reading the body fails when the app is killed during an upload.
    handledRequests.push(
      handleRequest(request, client).catch(() => client.destroy()),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    startFaults(injector) {
      faultInjector = injector;
    },
    waitUntilIdle: () => Promise.all(handledRequests),
  };
}
