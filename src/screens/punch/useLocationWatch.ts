import { useEffect, useRef, useState } from 'react';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { LocationFix } from '../../device/location';
import { type Permission, usePermission } from '../../hooks/usePermission';

/** Without a new fix for this long, the location counts as unavailable. */
const FIX_TIMEOUT_MS = 30_000;
/** A punch may use a fix this old, so that one stray reading does not cost the user a photo. */
const MAX_FIX_AGE_MS = 60_000;

export interface LocationWatch {
  permission: Permission;
  fix: LocationFix | null;
  isUnavailable: boolean;
  /** Returns the newest fix that is fresh enough for a punch and satisfies `isUsable`. */
  findFreshFix: (
    isUsable: (fix: LocationFix) => boolean,
  ) => LocationFix | undefined;
  restartWatch: () => void;
}

/** Follows the phone's position while a punch flow is open. */
export function useLocationWatch(): LocationWatch {
  const { location } = useDeviceServices();
  const permission = usePermission('location');
  const isAllowed =
    permission.status === 'granted' || permission.status === 'approximate';
  const [reading, setReading] = useState<
    LocationFix | 'searching' | 'unavailable'
  >('searching');
  const [restartCount, setRestartCount] = useState(0);
  const recentFixes = useRef<{ fix: LocationFix; receivedAt: number }[]>([]);

  useEffect(() => {
    if (!isAllowed) {
      return undefined;
    }
    const markUnavailable = (): void => setReading('unavailable');
    let timeoutId = setTimeout(markUnavailable, FIX_TIMEOUT_MS);
    const unsubscribe = location.watchLocation(fix => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(markUnavailable, FIX_TIMEOUT_MS);
      recentFixes.current = [
        { fix, receivedAt: Date.now() },
        ...recentFixes.current.filter(isFresh),
      ];
      setReading(fix);
    }, markUnavailable);
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [location, isAllowed, permission.status, restartCount]);

  return {
    permission,
    fix: typeof reading === 'string' ? null : reading,
    isUnavailable: reading === 'unavailable',
    findFreshFix: isUsable =>
      recentFixes.current.find(entry => isFresh(entry) && isUsable(entry.fix))
        ?.fix,
    restartWatch() {
      setReading('searching');
      setRestartCount(restartCount + 1);
    },
  };
}

export function isLocationDenied(
  { status }: Permission,
  isGeofenceRequired: boolean,
): boolean {
  return status === 'approximate'
    ? isGeofenceRequired
    : status !== null && status !== 'granted';
}

function isFresh({ receivedAt }: { receivedAt: number }): boolean {
  return Date.now() - receivedAt <= MAX_FIX_AGE_MS;
}
