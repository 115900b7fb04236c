import Geolocation from '@react-native-community/geolocation';

import { createFakePermissions } from '../../dev/stand-ins/fakePermissions';
import { createLocationService } from './location';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));
jest.useFakeTimers();

const HOUR_MS = 3_600_000;

async function startWatch(
  service = createLocationService(createFakePermissions()),
) {
  const onFix = jest.fn();
  const onError = jest.fn();
  const unsubscribe = service.watchLocation(onFix, onError);
  await jest.runAllTimersAsync();
  return { service, onFix, onError, unsubscribe };
}

function emitPosition({ ageMs = 0, accuracy = 12, mocked = false } = {}) {
  const [onPosition] = Geolocation.watchPosition.mock.lastCall;
  onPosition({
    coords: { latitude: 0, longitude: 77.5, accuracy },
    mocked,
    timestamp: Date.now() - ageMs,
  });
}

beforeEach(() => jest.clearAllMocks());

it('reports a position with its mocked flag', async () => {
  const { onFix } = await startWatch();

  emitPosition({ mocked: true });

  expect(onFix).toHaveBeenCalledWith({
    lat: 0,
    lng: 77.5,
    accuracyM: 12,
    isMocked: true,
    timestamp: Date.now(),
  });
});

it('ignores a cached position, however often it is delivered', async () => {
  const { onFix } = await startWatch();

  emitPosition({ ageMs: HOUR_MS });
  emitPosition({ ageMs: HOUR_MS });

  expect(onFix).not.toHaveBeenCalled();
});

it("accepts consecutive positions when the phone's clock is wrong", async () => {
  const { onFix } = await startWatch();

  emitPosition({ ageMs: HOUR_MS });
  jest.advanceTimersByTime(1000);
  emitPosition({ ageMs: HOUR_MS });

  expect(onFix).toHaveBeenCalledTimes(1);
});

it('ignores positions that were measured before the app was suspended', async () => {
  const { onFix } = await startWatch();
  emitPosition();
  jest.advanceTimersByTime(HOUR_MS);

  emitPosition({ ageMs: HOUR_MS - 1000 });
  emitPosition({ ageMs: HOUR_MS - 2000 });

  expect(onFix).toHaveBeenCalledTimes(1);
});

it('ignores a position that iOS marks invalid', async () => {
  const { onFix } = await startWatch();

  emitPosition({ accuracy: -1 });

  expect(onFix).not.toHaveBeenCalled();
});

it.each([
  [1, 'permission_denied'],
  [2, 'unavailable'],
])('reports error code %i as %s', async (code, expected) => {
  const { onError } = await startWatch();
  const [, onNativeError] = Geolocation.watchPosition.mock.lastCall;

  onNativeError({ code });

  expect(onError).toHaveBeenCalledWith(expected);
});

it('starts no native watch without the permission', async () => {
  const permissions = createFakePermissions();
  permissions.setStatus('location', 'blocked');

  const { onError } = await startWatch(createLocationService(permissions));

  expect(onError).toHaveBeenCalledWith('permission_denied');
  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it('starts no native watch for a subscriber that has already left', async () => {
  const service = createLocationService(createFakePermissions());
  const unsubscribe = service.watchLocation(jest.fn(), jest.fn());

  unsubscribe();
  await jest.runAllTimersAsync();

  expect(Geolocation.watchPosition).not.toHaveBeenCalled();
});

it('keeps one native watch until the last subscriber leaves', async () => {
  const first = await startWatch();
  const second = await startWatch(first.service);

  first.unsubscribe();
  expect(Geolocation.clearWatch).not.toHaveBeenCalled();
  second.unsubscribe();

  expect(Geolocation.watchPosition).toHaveBeenCalledTimes(1);
  expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
});
