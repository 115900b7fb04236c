import geofenceCases from '../../cases/geofence.json';
import { checkGeofence, computeBearing } from './geofence';

it.each(geofenceCases)(
  '$name',
  ({ fix, site, expected, expectedDistanceM }) => {
    const { result, distanceM } = checkGeofence(fix, site);

    expect(result).toBe(expected);
    expect(Math.round(distanceM)).toBe(expectedDistanceM);
  },
);

it.each([
  [{ lat: 1, lng: 0 }, 0],
  [{ lat: 0, lng: 1 }, 0.5 * Math.PI],
  [{ lat: 0, lng: -1 }, 1.5 * Math.PI],
])(
  'measures the bearing to %o clockwise from north',
  (destination, expected) => {
    expect(computeBearing({ lat: 0, lng: 0 }, destination)).toBeCloseTo(
      expected,
    );
  },
);
