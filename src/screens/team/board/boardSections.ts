import type {
  BoardMember,
  DayStatus,
  MissedOut,
} from '../../../api/generated/types.gen';

/** Those who need the supervisor's attention come first. */
const STATUS_ORDER = [
  'absent',
  'late',
  'on_leave',
  'present',
  null,
  'checked_out',
];
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

export interface BoardFilter {
  search: string;
  status: DayStatus | null;
}

export const NO_FILTER: BoardFilter = { search: '', status: null };

export interface SiteGroup<Member> {
  /** Unique in a company. Null for members with no site yet. */
  siteName: string | null;
  members: Member[];
}

export function countOnSite(members: readonly BoardMember[]): {
  onSiteCount: number;
  memberCount: number;
} {
  return {
    onSiteCount: members.filter(member => member.punchState === 'checked_in')
      .length,
    memberCount: members.length,
  };
}

export function countStatus(
  members: readonly BoardMember[],
  status: DayStatus | null,
): number {
  return members.filter(member => member.status === status).length;
}

/** `missedOuts` are ordered latest first. */
export function findMissedOutDate(
  missedOuts: readonly MissedOut[],
  memberId: string,
): string | undefined {
  return missedOuts.find(({ userId }) => userId === memberId)?.pair.workDate;
}

export function filterMembers<Member extends BoardMember>(
  members: readonly Member[],
  { search, status }: BoardFilter,
): Member[] {
  const searchTerms = normalizeText(search).split(/\s+/).filter(Boolean);
  return members.filter(
    member =>
      (status === null || member.status === status) &&
      searchTerms.every(term =>
        normalizeText(member.displayName).includes(term),
      ),
  );
}

/** Members of one status keep their order. */
export function sortByStatus<Member extends BoardMember>(
  members: readonly Member[],
): Member[] {
  return STATUS_ORDER.flatMap(status =>
    members.filter(member => member.status === status),
  );
}

/** Orders sites by name, with the members who have no site last. */
export function groupBySite<Member extends BoardMember>(
  members: readonly Member[],
): SiteGroup<Member>[] {
  const groups = new Map<string | null, SiteGroup<Member>>();
  for (const member of sortByStatus(members)) {
    const { siteName } = member;
    const group = groups.get(siteName) ?? { siteName, members: [] };
    group.members.push(member);
    groups.set(siteName, group);
  }
  return [...groups.values()].sort((first, second) =>
    compareSiteNames(first.siteName, second.siteName),
  );
}

function compareSiteNames(first: string | null, second: string | null): number {
  if (first === null || second === null) {
    return first === null ? 1 : -1;
  }
  return first.localeCompare(second);
}

function normalizeText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();
}
