import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useDeviceServices } from '../../device/DeviceServicesContext';
import type { LocationFix } from '../../device/location';
import { type Permission, usePermission } from '../../hooks/usePermission';
import { watchForeground } from '../../services/foreground';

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
  const recentFixes = useRef<LocationFix[]>([]);
  const isUnavailable = reading === 'unavailable';

  function restartWatch(): void {
    setReading('searching');
    setRestartCount(count => count + 1);
  }

  // On Android, a watch that began while location was switched off never resumes.
  const handleForeground = useEffectEvent((isForeground: boolean) => {
    if (isForeground && isUnavailable) {
      restartWatch();
    }
  });
  useEffect(
    () => watchForeground(isForeground => handleForeground(isForeground)),
    [],
  );

  useEffect(() => {
    if (!isAllowed) {
      return undefined;
    }
    const markUnavailable = (): void => setReading('unavailable');
    let timeoutId = setTimeout(markUnavailable, FIX_TIMEOUT_MS);
    const unsubscribe = location.watchLocation(fix => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(markUnavailable, FIX_TIMEOUT_MS);
      recentFixes.current = [fix, ...recentFixes.current.filter(isFresh)];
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
    isUnavailable,
    findFreshFix: isUsable =>
      recentFixes.current.filter(isFresh).find(isUsable),
    restartWatch,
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

function isFresh({ timestamp }: LocationFix): boolean {
  return Date.now() - timestamp <= MAX_FIX_AGE_MS;
}
