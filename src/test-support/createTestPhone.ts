import { createFakeDeviceServices } from '../../dev/stand-ins/createFakeDeviceServices';
import {
  createFakeApiAdapter,
  type FakeRequest,
  type FakeResponse,
} from '../../dev/stand-ins/FakeApiAdapter';
import type { Punch } from '../api/generated/types.gen';
import {
  type AppServices,
  createAppServices,
} from '../services/createAppServices';
import {
  ASSIGNMENT,
  buildProfile,
  buildPunch,
  buildTimestamp,
  buildToday,
  COMPANY,
  SITE,
} from './builders';

export function buildErrorResponse(status: number, code: string): FakeResponse {
  return { status, data: { code, detail: code } };
}

export function acceptPunch(
  { body }: FakeRequest,
  overrides: Partial<Punch> = {},
): FakeResponse {
  return {
    status: 201,
    data: buildPunch({ id: (body as Punch).id, ...overrides }),
  };
}

/**
 * A phone on site at `clockTime` on MONDAY, under fake timers, with a session in its keystore and
 * a server that answers the reads that every screen needs.
 */
export async function createTestPhone({
  profile = buildProfile(),
  today = buildToday(),
  clockTime = '08:00',
  isSignedIn = true,
} = {}) {
  jest.useFakeTimers({ now: Date.parse(buildTimestamp(clockTime)) });
  const apiAdapter = createFakeApiAdapter();
  apiAdapter.setResponse('GET /me', { data: profile });
  apiAdapter.setResponse('GET /me/today', { data: today });
  apiAdapter.setResponse('GET /me/days', { data: [today] });
  apiAdapter.setResponse('GET /me/assignments', { data: [ASSIGNMENT] });
  apiAdapter.setResponse('POST /punches', acceptPunch);

  const device = createFakeDeviceServices({
    httpAdapter: apiAdapter.httpAdapter,
  });
  device.location.setFix({ lat: SITE.lat, lng: SITE.lng });
  if (isSignedIn) {
    await device.keystore.saveSession({
      token: 'token-1',
      refreshToken: 'refresh-1',
      userId: profile.user.id,
    });
  }

  /** Builds the services without screens or background work. Call it again to simulate a restart. */
  async function restoreServices(): Promise<AppServices> {
    const services = createAppServices(device);
    await services.punchQueue.restoreQueue();
    await services.auth.restoreSession();
    return services;
  }

  /** Returns the form fields of each attempt to send a punch. */
  function listSentFields(): unknown[] {
    return apiAdapter.listRequests('POST /punches').map(({ body }) => body);
  }

  return { apiAdapter, device, listSentFields, restoreServices };
}

export type TestPhone = Awaited<ReturnType<typeof createTestPhone>>;

export async function signInAs(
  { apiAdapter, auth }: TestPhone & AppServices,
  userId: string,
): Promise<void> {
  const { user } = buildProfile({ user: { id: userId } });
  apiAdapter.setResponse('POST /auth/resolve', { data: COMPANY });
  apiAdapter.setResponse('POST /auth/login', {
    data: { token: `token-${userId}`, refreshToken: `refresh-${userId}`, user },
  });
  await auth.signOut();
  await auth.signIn({
    companyCode: COMPANY.code,
    username: user.username,
    password: 'secret',
  });
}
