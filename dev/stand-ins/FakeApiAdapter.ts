import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

const API_BASE_PATH = '/api/v1';

/** A method and a path below the base path, such as `POST /punches`. */
type Route = `${'GET' | 'POST' | 'PATCH' | 'DELETE'} /${string}`;

export interface FakeRequest {
  route: string;
  token: string | undefined;
  query: Record<string, string>;
  /** A parsed JSON body, or the fields of a multipart one. */
  body: unknown;
}

export type FakeResponse =
  | { status?: number; data?: unknown; headers?: Record<string, string> }
  | 'network_error';

/** Return a promise to delay the response. */
type Responder =
  | FakeResponse
  | ((request: FakeRequest) => FakeResponse | Promise<FakeResponse>);

/** Answers requests with scripted responses. It holds none of the server's rules. */
export interface FakeApiAdapter {
  httpAdapter: AxiosAdapter;
  /** Each request takes the next responder, and the last one repeats. An unscripted route is a 404. */
  setResponse: (route: Route, ...responders: Responder[]) => void;
  listRequests: (route: Route) => FakeRequest[];
}

export function createFakeApiAdapter(): FakeApiAdapter {
  const respondersByRoute = new Map<string, Responder[]>();
  const requests: FakeRequest[] = [];

  function takeResponder(route: string): Responder {
    const responders = respondersByRoute.get(route) ?? [];
    const responder =
      responders.length > 1 ? responders.shift() : responders[0];
    return (
      responder ?? {
        status: 404,
        data: { code: 'not_found', detail: `route=${route} is not scripted` },
      }
    );
  }

  return {
    async httpAdapter(config) {
      const request = parseRequest(config);
      requests.push(request);
      const responder = takeResponder(request.route);
      return settleRequest(
        config,
        typeof responder === 'function' ? await responder(request) : responder,
      );
    },
    setResponse: (route, ...responders) =>
      void respondersByRoute.set(route, responders),
    listRequests: route => requests.filter(request => request.route === route),
  };
}

function parseRequest(
  config: InternalAxiosRequestConfig<unknown>,
): FakeRequest {
  const url = new URL(config.url ?? '');
  const authorization = config.headers.get('Authorization');
  return {
    route: `${config.method?.toUpperCase()} ${url.pathname.slice(API_BASE_PATH.length)}`,
    token:
      typeof authorization === 'string'
        ? authorization.split(' ')[1]
        : undefined,
    query: Object.fromEntries(url.searchParams),
    body: parseBody(config.data),
  };
}

function parseBody(data: unknown): unknown {
  if (data instanceof FormData) {
    return Object.fromEntries(data);
  }
  return typeof data === 'string' ? JSON.parse(data) : data;
}

function settleRequest(
  config: InternalAxiosRequestConfig,
  fakeResponse: FakeResponse,
): AxiosResponse {
  if (fakeResponse === 'network_error') {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  const { status = 200, data, headers = {} } = fakeResponse;
  const response = { status, data, config, statusText: '', headers };
  if (status >= 300) {
    throw new AxiosError(
      `status=${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  }
  return response;
}
