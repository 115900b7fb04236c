import { createI18n } from '../i18n/createI18n';
import { createFormatter } from './formatter';

const formatter = createFormatter(createI18n('en').t, 'Asia/Kolkata');

it("formats a time in the company's timezone", () => {
  expect(formatter.formatDateTime('2027-02-28T20:00:59Z')).toBe(
    'Mon 1 Mar, 01:30',
  );
});

it.each([
  [0, '0h 00m'],
  [270, '4h 30m'],
  [6985, '116h 25m'],
])('formats %i minutes as %s', (minuteCount, expected) => {
  expect(formatter.formatDuration(minuteCount)).toBe(expected);
});

it.each([
  [30.4, '30 m'],
  [999.6, '1 km'],
  [1440, '1.4 km'],
])('formats %d metres as %s', (distanceM, expected) => {
  expect(formatter.formatDistance(distanceM)).toBe(expected);
});

it.each([
  ['2027-01-18', '18 Jan'],
  ['2027-01-20', '18–20 Jan'],
  ['2027-02-02', '18 Jan – 2 Feb'],
])('formats the range from 18 January to %s as %s', (to, expected) => {
  expect(formatter.formatDateRange({ from: '2027-01-18', to })).toBe(expected);
});
