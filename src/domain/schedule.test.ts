import policies from '../../cases/policies.json';
import windowCases from '../../cases/windows.json';
import {
  buildDay,
  buildTimestamp,
  MONDAY,
  TIMEZONE,
} from '../test-support/builders';
import { computeDayEnd, findNextWindow, findWorkDate } from './schedule';

it.each(windowCases)(
  '$name',
  ({ timezone, policy, at, expectedWorkDate, expectedDayEnd }) => {
    const schedule = { timezone, policy: policies[policy] };

    const workDate = findWorkDate(schedule, Date.parse(at));
    const dayEnd =
      workDate && computeDayEnd(schedule, workDate, Date.parse(at));

    expect(workDate).toBe(expectedWorkDate);
    expect(dayEnd).toBe(expectedDayEnd && Date.parse(expectedDayEnd));
  },
);

it("keeps a recorded day's windows after the policy has changed", () => {
  const schedule = {
    timezone: TIMEZONE,
    policy: policies.night,
    recordedDay: buildDay(),
  };

  expect(findWorkDate(schedule, Date.parse(buildTimestamp('12:00')))).toBe(
    MONDAY,
  );
});

it('finds the next window after a weekend', () => {
  const fridayEvening = Date.parse(buildTimestamp('19:00', '2027-02-26'));

  const window = findNextWindow(
    { timezone: TIMEZONE, policy: policies.day },
    fridayEvening,
  );

  expect(window.opensAt).toBe(Date.parse(buildTimestamp('07:45')));
});
