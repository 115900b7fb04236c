import {
  buildPair,
  buildProfile,
  buildTimestamp,
  MONDAY,
  TIMEZONE,
} from '../../test-support/builders';
import { findNotificationTarget } from './findNotificationTarget';

function buildContext(clockTime = '08:00', isCheckedIn = false) {
  return {
    schedule: { timezone: TIMEZONE, policy: buildProfile().policy },
    openPair: isCheckedIn ? buildPair('07:52') : null,
    now: Date.parse(buildTimestamp(clockTime)),
  };
}

it.each([
  ['punch_in_reminder', '07:55', false, { name: 'Punch' }],
  [
    'punch_in_reminder',
    '07:55',
    true,
    { name: 'DayDetail', params: { date: MONDAY } },
  ],
  [
    'punch_in_reminder',
    '17:16',
    false,
    { name: 'DayDetail', params: { date: MONDAY } },
  ],
  ['punch_out_reminder', '17:15', true, { name: 'Punch' }],
  [
    'punch_out_reminder',
    '17:15',
    false,
    { name: 'DayDetail', params: { date: MONDAY } },
  ],
  [
    'punch_out_reminder',
    '17:16',
    true,
    { name: 'Correction', params: { date: MONDAY } },
  ],
])(
  '%s at %s with isCheckedIn=%s opens %j',
  (messageKey, clockTime, isCheckedIn, expectedTarget) => {
    const data = {
      messageKey,
      workDate: MONDAY,
      windowClosesAt: buildTimestamp('17:15'),
    };

    expect(
      findNotificationTarget(data, buildContext(clockTime, isCheckedIn)),
    ).toEqual(expectedTarget);
  },
);

it('opens the punch that was rejected on review', () => {
  const data = {
    messageKey: 'punch_rejected',
    refId: 'punch-1',
    workDate: MONDAY,
  };

  expect(findNotificationTarget(data, buildContext())).toEqual({
    name: 'PunchDetail',
    params: { punchId: 'punch-1' },
  });
});

it('opens the list for a notification that refers to nothing', () => {
  expect(findNotificationTarget({}, buildContext())).toEqual({
    name: 'Notifications',
  });
});
