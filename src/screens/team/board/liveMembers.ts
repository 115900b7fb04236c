/** Board members as the screen shows them: the server's last read, with queued proxy punches on top. */
import type { BoardMember } from '../../../api/generated/types.gen';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { type Instant, truncateToMinute } from '../../../domain/time';

export interface LiveMember extends BoardMember {
  isPendingSync: boolean;
}

/** `punches` are oldest first. Only the server derives `status`, so they can clear an absence but set no other. */
export function buildLiveMembers(
  members: readonly BoardMember[],
  punches: readonly QueuedPunch[],
  now: number,
): LiveMember[] {
  const currentPunches = punches.filter(
    punch => now <= Date.parse(punch.dayEndAt),
  );
  return members.map(storedMember => {
    const memberPunches = currentPunches.filter(
      punch => punch.userId === storedMember.id,
    );
    const member = memberPunches.reduce(applyPunch, storedMember);
    const isPastDayEnd =
      member.punchState === 'checked_in' && !hasOpenPair(member, now);
    return {
      ...member,
      punchState: isPastDayEnd ? 'checked_out' : member.punchState,
      isPendingSync: memberPunches.length > 0,
    };
  });
}

function hasOpenPair(
  { openPairUntil }: BoardMember,
  instant: Instant,
): boolean {
  return (
    openPairUntil !== null &&
    truncateToMinute(instant) <= Date.parse(openPairUntil)
  );
}

function applyPunch(member: BoardMember, punch: QueuedPunch): BoardMember {
  const lastPunchAt = member.openPairStartedAt ?? member.lastOut;
  const isSuperseded =
    lastPunchAt !== null && Date.parse(punch.at) < Date.parse(lastPunchAt);
  const expectedType = hasOpenPair(member, punch.at) ? 'out' : 'in';
  if (isSuperseded || punch.type !== expectedType) {
    return member;
  }
  const isIn = punch.type === 'in';
  return {
    ...member,
    status: member.status === 'absent' ? null : member.status,
    siteId: punch.siteId,
    siteName: punch.siteName,
    punchState: isIn ? 'checked_in' : 'checked_out',
    openPairStartedAt: isIn ? punch.at : null,
    openPairUntil: isIn ? punch.dayEndAt : null,
    lastOut: isIn ? member.lastOut : punch.at,
  };
}
