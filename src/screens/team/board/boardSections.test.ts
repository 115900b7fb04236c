import { buildBoardMember } from '../../../test-support/team';
import { countOnSite, filterMembers, groupBySite } from './boardSections';

it.each(['joao', 'JOÃO', ' lima  jo'])(
  'finds João Lima by search=%j',
  search => {
    const members = ['João Lima', 'Mina Das'].map(displayName =>
      buildBoardMember({ displayName }),
    );

    expect(filterMembers(members, { search, status: null })).toEqual([
      members[0],
    ]);
  },
);

it('distinguishes Devanagari names that differ only in a vowel sign', () => {
  const members = ['मीना', 'मोना'].map(displayName =>
    buildBoardMember({ displayName }),
  );

  expect(filterMembers(members, { search: 'मीना', status: null })).toEqual([
    members[0],
  ]);
});

it('orders sites by name, with no site last', () => {
  const members = [null, 'Yard', 'Bridge'].map(siteName =>
    buildBoardMember({ siteName }),
  );

  expect(groupBySite(members).map(group => group.siteName)).toEqual([
    'Bridge',
    'Yard',
    null,
  ]);
});

it('lists absent and late members first within a site', () => {
  const statuses = ['checked_out', null, 'present', 'late', 'absent'] as const;

  const [group] = groupBySite(
    statuses.map(status => buildBoardMember({ status })),
  );

  expect(group?.members.map(member => member.status)).toEqual(
    [...statuses].reverse(),
  );
});

it('counts members on site by punch state, not by status', () => {
  const members = [
    buildBoardMember({ status: 'late', punchState: 'checked_in' }),
    buildBoardMember({ status: 'late', punchState: 'checked_out' }),
  ];

  expect(countOnSite(members)).toEqual({ onSiteCount: 1, memberCount: 2 });
});
