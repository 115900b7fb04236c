import Geolocation from '@react-native-community/geolocation';
import type { GeolocationResponse } from '@react-native-community/geolocation';

import { createEventEmitter } from '../device/eventEmitter';
import type { Unsubscribe } from '../device/eventEmitter';
import type {
  LocationErrorCode,
  LocationFix,
  LocationService,
} from '../device/location';
import type { PermissionService } from '../device/permissions';

const MAX_FIX_AGE_MS = 10_000;
const PERMISSION_DENIED_CODE = 1;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  distanceFilter: 0,
  interval: 1000,
  maximumAge: 0,
};

// Both platforms send `mocked`, which the library's type omits.
type NativePosition = GeolocationResponse & { mocked?: boolean };

/**
 * Returns a check for one watch's successive timestamps. A watch can start with a cached position,
 * and deliver old ones when a suspended app resumes. Satellite time also differs from a wrongly set
 * clock, so consecutive positions are fresh whatever the clock says, as long as their age is steady.
 */
function createFreshnessCheck(): (timestamp: number) => boolean {
  let previousTimestamp = 0;
  let minAgeMs = Infinity;

  return timestamp => {
    const ageMs = Date.now() - timestamp;
    const intervalMs = timestamp - previousTimestamp;
    const isConsecutive = intervalMs > 0 && intervalMs <= MAX_FIX_AGE_MS;
    previousTimestamp = timestamp;
    minAgeMs = Math.min(minAgeMs, ageMs);
    return (
      Math.abs(ageMs) <= MAX_FIX_AGE_MS ||
      (isConsecutive && ageMs - minAgeMs <= MAX_FIX_AGE_MS)
    );
  };
}

const startNativeWatch: LocationService['watchLocation'] = (onFix, onError) => {
  const isFresh = createFreshnessCheck();

  function handlePosition({ coords, mocked, timestamp }: NativePosition): void {
    // iOS marks invalid coordinates with a negative accuracy.
    if (coords.accuracy >= 0 && isFresh(timestamp)) {
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        isMocked: mocked ?? false,
        timestamp: Date.now(),
      });
    }
  }

  const watchId = Geolocation.watchPosition(
    handlePosition,
    ({ code }) =>
      onError(
        code === PERMISSION_DENIED_CODE ? 'permission_denied' : 'unavailable',
      ),
    WATCH_OPTIONS,
  );
  return () => Geolocation.clearWatch(watchId);
};

/** Subscribers share one native watch, because the library can give overlapping watches the same id. */
export function createLocationService(
  permissions: PermissionService,
): LocationService {
  const fixes = createEventEmitter<LocationFix>();
  const errors = createEventEmitter<LocationErrorCode>();
  let stopNativeWatch: Unsubscribe | null = null;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    authorizationLevel: 'whenInUse',
    enableBackgroundLocationUpdates: false,
    // Falls back to Android's own provider on a phone without Play Services.
    locationProvider: 'playServices',
  });

  // The Play Services provider can throw outside the library's handler when the permission is missing.
  async function startIfPermitted(): Promise<void> {
    const status = await permissions.checkPermission('location');
    if (status !== 'granted' && status !== 'approximate') {
      errors.emit('permission_denied');
    } else if (fixes.hasListeners()) {
      stopNativeWatch ??= startNativeWatch(fixes.emit, errors.emit);
    }
  }

  return {
    watchLocation(onFix, onError) {
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      startIfPermitted().catch(() => errors.emit('unavailable'));
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        if (!fixes.hasListeners()) {
          stopNativeWatch?.();
          stopNativeWatch = null;
        }
      };
    },
  };
}
