import NativeFormData from 'react-native/Libraries/Network/FormData';

import { buildPunch } from '../test-support/builders';
import { UPLOAD_OPTIONS } from './uploadOptions';

// Jest resolves axios's Node build. Metro resolves this one.
jest.mock('axios', () => jest.requireActual('axios/dist/browser/axios.cjs'));

const PHOTO = { uri: 'file:///a.jpg', name: 'a.jpg', type: 'image/jpeg' };

/** Installs React Native's globals, with an XMLHttpRequest that gives `responses` in order. */
function installNativeGlobals(responses) {
  const requests = [];
  globalThis.navigator = { product: 'ReactNative' };
  globalThis.FormData = NativeFormData;
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    headers = {};
    open = jest.fn();
    getAllResponseHeaders = () => '';
    setRequestHeader(name, value) {
      this.headers[name] = value;
    }
    send(body) {
      const { status, data } = responses[requests.length];
      requests.push({ headers: this.headers, parts: body.getParts() });
      Object.assign(this, { status, responseText: JSON.stringify(data) });
      this.onloadend();
    }
  };
  return requests;
}

it("repeats an upload after a 401 with React Native's file part intact", async () => {
  const requests = installNativeGlobals([
    { status: 401, data: { code: 'invalid_token', detail: 'expired' } },
    { status: 201, data: buildPunch() },
  ]);
  // axios inspects the globals as it loads.
  const httpAdapter = jest.requireMock('axios').getAdapter('xhr');
  const { createApiClient } = jest.requireActual('./createApiClient');
  const { createPunch } = jest.requireActual('./generated/sdk.gen');
  const client = createApiClient(
    { apiUrl: 'https://crewmark.test', httpAdapter },
    { getToken: () => 'token-1', renewToken: async () => 'token-2' },
  );

  await createPunch({ client, body: { photo: PHOTO }, ...UPLOAD_OPTIONS });

  expect(requests[1]).toEqual({
    // The native layer sets Content-Type, with its boundary.
    headers: { Accept: expect.any(String), Authorization: 'Bearer token-2' },
    parts: [expect.objectContaining({ ...PHOTO, fieldName: 'photo' })],
  });
});
