import type { BoardMember } from '../../../api/generated/types.gen';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import {
  buildQueuedPunch,
  buildTimestamp,
} from '../../../test-support/builders';
import { buildBoardMember } from '../../../test-support/team';
import { buildLiveMembers } from './liveMembers';

const TUESDAY = '2027-03-02';
const ABSENT_MEMBER = buildBoardMember();
const PRESENT_MEMBER = buildBoardMember({
  status: 'present',
  punchState: 'checked_in',
  openPairStartedAt: buildTimestamp('07:55'),
  openPairUntil: buildTimestamp('00:00', TUESDAY),
});

function applyPunches(
  member: BoardMember,
  punches: Partial<QueuedPunch>[],
  now = buildTimestamp('13:00'),
) {
  const queuedPunches = punches.map(punch =>
    buildQueuedPunch({ userId: member.id, ...punch }),
  );
  return buildLiveMembers([member], queuedPunches, Date.parse(now))[0];
}

it('checks a member in at the site of a queued in, and clears their absence', () => {
  expect(applyPunches(ABSENT_MEMBER, [{ siteName: 'Yard' }])).toMatchObject({
    punchState: 'checked_in',
    siteName: 'Yard',
    status: null,
    isPendingSync: true,
  });
});

it('closes a stored pair with a queued out', () => {
  const at = buildTimestamp('12:00');

  expect(applyPunches(PRESENT_MEMBER, [{ type: 'out', at }])).toMatchObject({
    punchState: 'checked_out',
    lastOut: at,
  });
});

it('keeps the earlier in when a queued in duplicates it', () => {
  expect(applyPunches(PRESENT_MEMBER, [{ type: 'in' }])).toMatchObject(
    PRESENT_MEMBER,
  );
});

it('ignores a queued in that is older than the stored out', () => {
  const member = buildBoardMember({
    punchState: 'checked_out',
    lastOut: buildTimestamp('12:00'),
  });

  expect(applyPunches(member, [{ type: 'in' }])).toMatchObject(member);
});

it('ignores the punches of other users', () => {
  expect(applyPunches(ABSENT_MEMBER, [{ userId: PRESENT_MEMBER.id }])).toEqual({
    ...ABSENT_MEMBER,
    isPendingSync: false,
  });
});

it('stops applying a queued in after its day end', () => {
  const member = applyPunches(
    ABSENT_MEMBER,
    [{ type: 'in' }],
    buildTimestamp('00:01', TUESDAY),
  );

  expect(member?.punchState).toBe('not_started');
});

it('stops counting a cached open pair after its day end', () => {
  const member = applyPunches(
    PRESENT_MEMBER,
    [],
    buildTimestamp('00:01', TUESDAY),
  );

  expect(member?.punchState).toBe('checked_out');
});
