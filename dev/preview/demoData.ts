import type { Position } from './previewApi';

/** What the preview reads of `demo-company.json` and `demo-logins.json`. */
export interface DemoData {
  company: { code: string; name: string };
  sites: (Position & { name: string })[];
  users: { username: string; displayName: string; password?: string }[];
  logins: { username: string; description: string }[];
}

interface PositionOption {
  label: string;
  value: Position | null;
}

const METRES_PER_LATITUDE_DEGREE = 111_195;
const INSIDE_DISTANCE_M = 30;
const OUTSIDE_DISTANCE_M = 500;

export function movePositionNorth(
  { lat, lng }: Position,
  distanceM: number,
): Position {
  return { lat: lat + distanceM / METRES_PER_LATITUDE_DEGREE, lng };
}

/** The first option is inside the first site's fence. */
export function listPositionOptions({ sites }: DemoData): PositionOption[] {
  const siteOptions = sites.flatMap(site => [
    {
      label: `At ${site.name}`,
      value: movePositionNorth(site, INSIDE_DISTANCE_M),
    },
    {
      label: `${OUTSIDE_DISTANCE_M} m from ${site.name}`,
      value: movePositionNorth(site, OUTSIDE_DISTANCE_M),
    },
  ]);
  return [...siteOptions, { label: 'Location switched off', value: null }];
}
