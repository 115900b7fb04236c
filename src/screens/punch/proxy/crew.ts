import type { DirectReport, PunchType } from '../../../api/generated/types.gen';
import { applyQueuedPunches } from '../../../domain/liveDay';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { getCurrentDate } from '../../../domain/schedule';
import { listSiteOptions, type SiteOption } from '../../../domain/siteOptions';
import { getOpenPair, type PunchSubject } from '../punchSubject';

export type CrewMember = DirectReport & PunchSubject;

/** Applies `newPunches` to each direct report. */
export function buildCrew(
  reports: readonly DirectReport[],
  newPunches: readonly QueuedPunch[],
  timezone: string,
): CrewMember[] {
  return reports.map(report => {
    const storedPairs = report.latestPair ? [report.latestPair] : [];
    const pairs = applyQueuedPunches(
      storedPairs,
      newPunches.filter(punch => punch.userId === report.id),
    );
    return {
      ...report,
      schedule: { timezone, policy: report.policy },
      latestPair: pairs.at(-1) ?? null,
    };
  });
}

export function listMemberOptions(
  member: CrewMember,
  type: PunchType,
  now: number,
): SiteOption[] {
  const openPair = type === 'out' ? getOpenPair(member, now) : null;
  return listSiteOptions(
    member.assignments,
    getCurrentDate(member.schedule, now),
    openPair,
  );
}

/** Returns the crew's option if it is `member`'s too, or else their own project at the same site. */
export function findMemberOption(
  memberOptions: readonly SiteOption[],
  crewOption: SiteOption | undefined,
): SiteOption | undefined {
  return (
    memberOptions.find(({ key }) => key === crewOption?.key) ??
    memberOptions.find(({ site }) => site.id === crewOption?.site.id)
  );
}

/** Tells whether `type` is the punch that `member` would be expected to make next. */
export function isNextPunchType(
  member: CrewMember,
  type: PunchType,
  now: number,
): boolean {
  return type === (getOpenPair(member, now) ? 'out' : 'in');
}

/** Lists members with no device first and, within each group, those who are due a punch of `type`. */
export function sortCrew(
  crew: readonly CrewMember[],
  type: PunchType,
  now: number,
): CrewMember[] {
  return crew
    .map(member => ({ member, isDue: isNextPunchType(member, type, now) }))
    .sort(
      (first, second) =>
        Number(first.member.hasDevice) - Number(second.member.hasDevice) ||
        Number(second.isDue) - Number(first.isDue),
    )
    .map(({ member }) => member);
}

/** Suggests "out" if most of `members` are checked in. */
export function suggestPunchType(
  members: readonly CrewMember[],
  now: number,
): PunchType {
  return members.filter(member => getOpenPair(member, now)).length >
    members.length / 2
    ? 'out'
    : 'in';
}

/** A proxy punch always has a photo, which is matched if there is a face to match it with. */
export function getProxyMethod({
  role,
  faceEnrolledAt,
}: CrewMember): 'face' | 'selfie' {
  return role.punchMethod === 'face' && faceEnrolledAt ? 'face' : 'selfie';
}
