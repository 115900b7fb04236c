import { createI18n } from '../../../i18n/createI18n';
import { findRangeError, resolveRange } from './reportRange';

const { t } = createI18n('en');

it.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['yesterday', '2027-03-30', '2027-03-30'],
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['thisWeek', '2027-03-29', '2027-03-31'],
  ['lastWeek', '2027-03-22', '2027-03-28'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
] as const)('resolves %s on Wednesday 31 March', (preset, from, to) => {
  expect(resolveRange(preset, '2027-03-31')).toEqual({ from, to });
});

it.each([
  ['2026-12-31', 'End date can’t be before the start date'],
  ['2027-01-01', undefined],
  ['2028-01-01', undefined],
  ['2028-01-02', 'A report can cover at most 366 days'],
])('validates a range from 1 January 2027 to %s', (to, expected) => {
  expect(findRangeError({ from: '2027-01-01', to }, t)).toBe(expected);
});
