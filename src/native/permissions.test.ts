import { Platform } from 'react-native';
import * as library from 'react-native-permissions';

import { permissions } from './permissions';

jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

const { ANDROID, IOS } = library.PERMISSIONS;

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'approximate'],
    ['blocked', 'granted', 'approximate'],
    ['denied', 'denied', 'requestable'],
    ['blocked', 'blocked', 'blocked'],
  ])('reports fine=%s and coarse=%s as %s', async (fine, coarse, expected) => {
    library.requestMultiple.mockResolvedValueOnce({
      [ANDROID.ACCESS_FINE_LOCATION]: fine,
      [ANDROID.ACCESS_COARSE_LOCATION]: coarse,
    });

    expect(await permissions.requestPermission('location')).toBe(expected);
  });

  it('requests fine and coarse location in one call', async () => {
    await permissions.requestPermission('location');

    expect(library.requestMultiple.mock.calls).toEqual([
      [[ANDROID.ACCESS_FINE_LOCATION, ANDROID.ACCESS_COARSE_LOCATION]],
    ]);
  });
});

describe('on iOS', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  it('reports reduced accuracy as approximate, without prompting', async () => {
    library.checkLocationAccuracy.mockResolvedValueOnce('reduced');

    expect(await permissions.checkPermission('location')).toBe('approximate');
    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('stays approximate when the precise-location prompt cannot be shown', async () => {
    library.requestLocationAccuracy.mockRejectedValueOnce(
      new Error('Prompt declined'),
    );

    expect(await permissions.requestPermission('location')).toBe('approximate');
  });

  it('does not ask for accuracy while location is blocked', async () => {
    library.request.mockResolvedValueOnce('blocked');

    expect(await permissions.requestPermission('location')).toBe('blocked');
    expect(library.requestLocationAccuracy).not.toHaveBeenCalled();
  });

  it('reports an unavailable camera as blocked', async () => {
    library.check.mockResolvedValueOnce('unavailable');

    expect(await permissions.checkPermission('camera')).toBe('blocked');
    expect(library.check).toHaveBeenCalledWith(IOS.CAMERA);
  });
});

it('requests notifications through their own function', async () => {
  library.requestNotifications.mockResolvedValueOnce({
    status: 'blocked',
    settings: {},
  });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});
