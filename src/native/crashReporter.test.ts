import { once } from 'node:events';
import { createServer } from 'node:http';

import * as Sentry from '@sentry/react-native';
import axios from 'axios';

import { startCrashReporter } from './crashReporter';

const mockSendEnvelope = jest.fn();

// The real SDK builds each event. Only its transport is replaced.
jest.mock('@sentry/react-native', () => {
  const sentry = jest.requireActual('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sentry,
    init: jest.fn(options =>
      sentry.init({ ...options, transport, enableNative: false }),
    ),
  };
});

const DSN = 'https://key@sentry.example.com/1';
const SECRETS = {
  token: 'secret-access-token',
  password: 'secret pass phrase',
  photoUri: 'file:///documents/punch-photos/secret-face.jpg',
  search: 'SecretName',
  lat: 12.971634,
  lng: 77.594612,
};

async function sendFailingRequest() {
  const server = createServer((_request, response) =>
    response.writeHead(500, { Connection: 'close' }).end(),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { token, password, photoUri, search, lat, lng } = SECRETS;
  return axios
    .post(
      `http://127.0.0.1:${server.address().port}/api/v1/punches?search=${search}`,
      { password, lat, lng, photo: { uri: photoUri } },
      { adapter: 'fetch', headers: { Authorization: `Bearer ${token}` } },
    )
    .catch(error => error)
    .finally(() => server.close());
}

async function readSentReports() {
  await Sentry.flush();
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

function findSecrets(text) {
  return Object.values(SECRETS).filter(secret => text.includes(String(secret)));
}

beforeEach(() => {
  // In a debug build, the SDK would ask Metro to symbolicate each stack.
  jest.replaceProperty(globalThis, '__DEV__', false);
  jest.clearAllMocks();
  mockSendEnvelope.mockResolvedValue({});
});

afterEach(async () => {
  Sentry.getIsolationScope().clear();
  await Sentry.close();
});

it('reports a failed request without its secrets, wherever they are attached', async () => {
  const crashReporter = startCrashReporter(DSN);
  const error = await sendFailingRequest();
  Sentry.setExtra('failure', error.toJSON());
  Sentry.addBreadcrumb({
    category: 'xhr',
    message: JSON.stringify(error),
    data: { url: error.config.url },
  });

  crashReporter.reportError(error);

  const reports = await readSentReports();
  expect(findSecrets(JSON.stringify(error))).toEqual(Object.values(SECRETS));
  expect(findSecrets(reports)).toEqual([]);
  expect(reports).toContain('Request failed with status code 500');
  expect(reports).toContain('/api/v1/punches');
});

it('leaves console output out of a report', async () => {
  const crashReporter = startCrashReporter(DSN);
  Sentry.addBreadcrumb({ category: 'console', message: 'Asha Rao' });

  crashReporter.reportError(new Error('Render failed'));

  const reports = await readSentReports();
  expect(reports).toContain('Render failed');
  expect(reports).not.toContain('Asha Rao');
});

it('runs on when Sentry is unreachable', async () => {
  mockSendEnvelope.mockRejectedValue(new Error('Network request failed'));

  startCrashReporter(DSN).reportError(new Error('Save failed'));

  await expect(readSentReports()).resolves.toContain('Save failed');
});

it.each([undefined, ''])('does not start Sentry with dsn=%p', dsn => {
  startCrashReporter(dsn).reportError(new Error('Save failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
});
