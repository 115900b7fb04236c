import type {
  Assignment,
  Pair,
  Project,
  Site,
} from '../api/generated/types.gen';
import type { LocationFix } from '../device/location';
import { checkGeofence, computeDistanceM } from './geofence';

/** A site, and the project that a punch there is for. */
export interface SiteOption {
  key: string;
  project: Pick<Project, 'id' | 'name'>;
  /** The geofence is unknown for an open pair's site that is no longer assigned. */
  site: Site | Pick<Site, 'id' | 'name'>;
}

export function hasGeofence(site: SiteOption['site']): site is Site {
  return 'radiusM' in site;
}

/** Lists where a punch may be made on `workDate`. Pass `openPair` for an "out", which its site allows too. */
export function listSiteOptions(
  assignments: readonly Assignment[],
  workDate: string,
  openPair: Pair | null = null,
): SiteOption[] {
  const options = assignments
    .filter(assignment => coversDate(assignment, workDate))
    .flatMap(({ project }) =>
      project.sites.map(site => buildOption(project, site)),
    );
  if (openPair?.siteId && openPair.siteName) {
    const knownSite = assignments
      .flatMap(({ project }) => project.sites)
      .find(({ id }) => id === openPair.siteId);
    options.push(
      buildOption(
        { id: openPair.projectId, name: openPair.projectName },
        knownSite ?? { id: openPair.siteId, name: openPair.siteName },
      ),
    );
  }
  return removeDuplicateOptions(options);
}

export function removeDuplicateOptions(
  options: readonly SiteOption[],
): SiteOption[] {
  return [...new Map(options.map(option => [option.key, option])).values()];
}

/** Preselects the nearest site whose fence holds `fix`, else the nearest, with the last project used there. */
export function findNearestOption(
  options: readonly SiteOption[],
  fix: LocationFix,
  latestPair: Pair | null,
): SiteOption | undefined {
  const getDistanceM = ({ site }: SiteOption): number =>
    hasGeofence(site) ? computeDistanceM(fix, site) : Number.MAX_VALUE;
  const insideOptions = options.filter(({ site }) => isInsideSite(fix, site));
  const candidates = (
    insideOptions.length > 0 ? insideOptions : [...options]
  ).sort((first, second) => getDistanceM(first) - getDistanceM(second));
  const nearestOption = candidates[0];
  return (
    candidates.find(
      ({ project, site }) =>
        site.id === nearestOption?.site.id &&
        project.id === latestPair?.projectId,
    ) ?? nearestOption
  );
}

export function findPairOption(
  options: readonly SiteOption[],
  pair: Pair | null,
): SiteOption | undefined {
  return options.find(
    ({ project, site }) =>
      project.id === pair?.projectId && site.id === pair.siteId,
  );
}

/** A site with an unknown geofence passes here, and the server checks it. */
export function isInsideSite(
  fix: LocationFix,
  site: SiteOption['site'],
): boolean {
  return !hasGeofence(site) || checkGeofence(fix, site).result === 'inside';
}

function buildOption(
  project: SiteOption['project'],
  site: SiteOption['site'],
): SiteOption {
  return { key: `${project.id}/${site.id}`, project, site };
}

export function coversDate({ from, to }: Assignment, date: string): boolean {
  return from <= date && date <= (to ?? date);
}
