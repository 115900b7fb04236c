import { getClockTime, getLocalDate } from '../../domain/time';
import {
  ASSIGNMENT,
  buildPair,
  buildProfile,
  buildTimestamp,
  MONDAY,
  TIMEZONE,
} from '../../test-support/builders';
import { planReminders, type ReminderInputs } from './planReminders';

const TUESDAY = '2027-03-02';

function buildDailyProfile(...windows: [string, string][]) {
  const weekdays = [0, 1, 2, 3, 4, 5, 6];
  return buildProfile({
    policy: {
      windows: weekdays.flatMap(weekday =>
        windows.map(([start, end]) => ({ weekday, start, end })),
      ),
    },
  });
}

/** Returns each reminder as "in 03-01 07:50". */
function describePlan(
  overrides: Partial<ReminderInputs>,
  now = buildTimestamp('07:47'),
) {
  const inputs = {
    profile: buildProfile(),
    assignments: [ASSIGNMENT],
    leaveDates: [],
    pairs: [],
    ...overrides,
  };
  return planReminders(inputs, Date.parse(now)).map(
    ({ messageKey, timestamp }) =>
      [
        messageKey === 'punch_in_reminder' ? 'in' : 'out',
        getLocalDate(timestamp, TIMEZONE).slice(5),
        getClockTime(timestamp, TIMEZONE),
      ].join(' '),
  );
}

it('plans an "in" reminder 10 minutes before each window of the next 7 days', () => {
  expect(describePlan({})).toEqual([
    'in 03-01 07:50',
    'in 03-02 07:50',
    'in 03-03 07:50',
    'in 03-04 07:50',
    'in 03-05 07:50',
    'in 03-08 07:50',
  ]);
});

it.each([
  [
    'a holiday',
    {
      profile: buildProfile({
        holidays: [{ date: MONDAY, name: 'Founders’ Day' }],
      }),
    },
  ],
  ['a day of leave', { leaveDates: [MONDAY] }],
  [
    'a date without an assignment',
    { assignments: [{ ...ASSIGNMENT, from: TUESDAY }] },
  ],
  ['a window with a closed pair', { pairs: [buildPair('07:45', '07:46')] }],
])('skips %s', (_, overrides) => {
  expect(describePlan(overrides)[0]).toBe('in 03-02 07:50');
});

it('plans nothing for a policy without windows', () => {
  expect(
    describePlan({ profile: buildDailyProfile(), pairs: [buildPair('07:00')] }),
  ).toEqual([]);
});

it('keeps a reminder whose alarm may still be delivered late', () => {
  expect(describePlan({}, buildTimestamp('07:55'))[0]).toBe('in 03-01 07:50');
});

it('plans the "out" reminder of a night shift after midnight', () => {
  const overrides = {
    profile: buildDailyProfile(['22:00', '06:00']),
    pairs: [buildPair('22:00')],
  };

  expect(describePlan(overrides, buildTimestamp('02:00', TUESDAY))[0]).toBe(
    'out 03-02 06:15',
  );
});

it('plans no "out" reminder for the window that ends as the pair begins', () => {
  const overrides = {
    profile: buildDailyProfile(['06:00', '14:00'], ['14:00', '22:00']),
    pairs: [buildPair('13:55')],
  };

  expect(describePlan(overrides, buildTimestamp('13:55'))[0]).toBe(
    'out 03-01 22:15',
  );
});

it('stays within the limit on scheduled notifications', () => {
  const windows = Array.from({ length: 10 }, (_, index): [string, string] => [
    `1${index}:00`,
    `1${index}:30`,
  ]);

  expect(describePlan({ profile: buildDailyProfile(...windows) })).toHaveLength(
    50,
  );
});
