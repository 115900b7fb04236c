import { Platform } from 'react-native';
import {
  check,
  checkLocationAccuracy,
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  request,
  requestLocationAccuracy,
  requestMultiple,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionStatus as LibraryStatus } from 'react-native-permissions';

import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../device/permissions';

// A key of NSLocationTemporaryUsageDescriptionDictionary in Info.plist.
const PRECISE_LOCATION_PURPOSE_KEY = 'PunchLocation';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'blocked',
};

/** Either the library's check functions or its request functions. */
interface StatusQueries {
  querySingle: typeof check;
  queryMultiple: typeof checkMultiple;
  queryNotifications: typeof checkNotifications;
  queryLocationAccuracy: typeof checkLocationAccuracy;
}

const CHECK_QUERIES: StatusQueries = {
  querySingle: check,
  queryMultiple: checkMultiple,
  queryNotifications: checkNotifications,
  queryLocationAccuracy: checkLocationAccuracy,
};

const REQUEST_QUERIES: StatusQueries = {
  querySingle: request,
  queryMultiple: requestMultiple,
  queryNotifications: () => requestNotifications(['alert', 'sound']),
  queryLocationAccuracy: () =>
    requestLocationAccuracy({ purposeKey: PRECISE_LOCATION_PURPOSE_KEY }),
};

async function getAndroidLocationStatus(
  queries: StatusQueries,
): Promise<PermissionStatus> {
  const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PERMISSIONS.ANDROID;
  // Android 12 ignores a request for fine location alone.
  const statuses = await queries.queryMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const fineStatus = STATUSES[statuses[ACCESS_FINE_LOCATION]];
  const isCoarseGranted = statuses[ACCESS_COARSE_LOCATION] === 'granted';
  return fineStatus !== 'granted' && isCoarseGranted
    ? 'approximate'
    : fineStatus;
}

async function getIosLocationStatus(
  queries: StatusQueries,
): Promise<PermissionStatus> {
  const status =
    STATUSES[await queries.querySingle(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE)];
  if (status !== 'granted') {
    return status;
  }
  // The request rejects when iOS declines to show its prompt.
  const accuracy = await queries.queryLocationAccuracy().catch(() => 'reduced');
  return accuracy === 'full' ? 'granted' : 'approximate';
}

async function getStatus(
  name: PermissionName,
  queries: StatusQueries,
): Promise<PermissionStatus> {
  const isIos = Platform.OS === 'ios';
  switch (name) {
    case 'location':
      return isIos
        ? getIosLocationStatus(queries)
        : getAndroidLocationStatus(queries);
    case 'camera': {
      const { CAMERA } = isIos ? PERMISSIONS.IOS : PERMISSIONS.ANDROID;
      return STATUSES[await queries.querySingle(CAMERA)];
    }
    case 'notifications':
      return STATUSES[(await queries.queryNotifications()).status];
  }
}

export const permissions: PermissionService = {
  checkPermission: name => getStatus(name, CHECK_QUERIES),
  requestPermission: name => getStatus(name, REQUEST_QUERIES),
  openSettings: () => openSettings('application'),
};
