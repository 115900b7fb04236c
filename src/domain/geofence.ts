const EARTH_RADIUS_M = 6_371_000;
const MAX_ACCURACY_ALLOWANCE_M = 50;
export const MAX_ACCURACY_M = 100;

interface Position {
  lat: number;
  lng: number;
}

export interface GeofenceCheck {
  result: 'inside' | 'outside_geofence' | 'low_accuracy';
  distanceM: number;
  /** The greatest distance that passes at this accuracy. */
  limitM: number;
}

/** The server repeats this check. Both are tested against `cases/geofence.json`. */
export function checkGeofence(
  fix: Position & { accuracyM: number },
  site: Position & { radiusM: number },
): GeofenceCheck {
  const distanceM = computeDistanceM(fix, site);
  const limitM =
    site.radiusM + Math.min(fix.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  if (fix.accuracyM > MAX_ACCURACY_M) {
    return { result: 'low_accuracy', distanceM, limitM };
  }
  return {
    result: distanceM <= limitM ? 'inside' : 'outside_geofence',
    distanceM,
    limitM,
  };
}

export function computeDistanceM(
  origin: Position,
  destination: Position,
): number {
  const haversine =
    Math.sin(toRadians(destination.lat - origin.lat) / 2) ** 2 +
    Math.cos(toRadians(origin.lat)) *
      Math.cos(toRadians(destination.lat)) *
      Math.sin(toRadians(destination.lng - origin.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial bearing in radians, clockwise from north, from 0 up to 2π. */
export function computeBearing(
  origin: Position,
  destination: Position,
): number {
  const originLat = toRadians(origin.lat);
  const destinationLat = toRadians(destination.lat);
  const lngDelta = toRadians(destination.lng - origin.lng);
  const bearing = Math.atan2(
    Math.sin(lngDelta) * Math.cos(destinationLat),
    Math.cos(originLat) * Math.sin(destinationLat) -
      Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lngDelta),
  );
  return bearing < 0 ? bearing + 2 * Math.PI : bearing;
}

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
