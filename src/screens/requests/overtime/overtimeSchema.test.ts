import { parseHours } from './overtimeSchema';

it.each([
  ['1.5', 1.5],
  ['1,5', 1.5],
  [' 2 ', 2],
  [',25', 0.25],
  ['16', 16],
])('parses "%s" as %d hours', (text, expected) => {
  expect(parseHours(text)).toBe(expected);
});

it.each(['', '.', '0', '-1', '16.01', '1.555', '1:30', '1e1', '1,5,0'])(
  'refuses "%s"',
  text => {
    expect(parseHours(text)).toBeNull();
  },
);
