import {
  ASSIGNMENT,
  buildPair,
  MONDAY,
  PROJECT,
  SITE,
} from '../test-support/builders';
import { findNearestOption, listSiteOptions } from './siteOptions';

const FIX = {
  lat: SITE.lat,
  lng: SITE.lng,
  accuracyM: 5,
  isMocked: false,
  timestamp: 0,
};

it.each([
  ['2027-02-28', 0],
  [MONDAY, 1],
])(
  'lists an assignment that ends on %s as %i options on Monday',
  (to, expectedCount) => {
    expect(listSiteOptions([{ ...ASSIGNMENT, to }], MONDAY)).toHaveLength(
      expectedCount,
    );
  },
);

it("offers the open pair's site after its assignment was removed", () => {
  const [option] = listSiteOptions([], MONDAY, buildPair('08:00'));

  expect(option.site.id).toBe(SITE.id);
});

it('prefers a site whose fence holds the fix to a nearer one', () => {
  const nearSite = { ...SITE, id: 'near', lat: SITE.lat + 0.001, radiusM: 50 };
  const wideSite = {
    ...SITE,
    id: 'wide',
    lat: SITE.lat + 0.005,
    radiusM: 1000,
  };
  const options = listSiteOptions(
    [{ ...ASSIGNMENT, project: { ...PROJECT, sites: [nearSite, wideSite] } }],
    MONDAY,
  );

  expect(findNearestOption(options, FIX, null).site.id).toBe('wide');
});

it('prefers the last project used when two share a site', () => {
  const otherAssignment = {
    ...ASSIGNMENT,
    project: { ...PROJECT, id: 'other' },
  };
  const options = listSiteOptions([otherAssignment, ASSIGNMENT], MONDAY);

  expect(findNearestOption(options, FIX, buildPair('08:00')).project.id).toBe(
    PROJECT.id,
  );
});
