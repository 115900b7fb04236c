import type { Pair, PunchType } from '../../../api/generated/types.gen';
import { getClockTime } from '../../../domain/time';
import {
  buildPair,
  buildPunch,
  buildTimestamp,
  TIMEZONE,
} from '../../../test-support/builders';
import { buildDayPrefill } from './correctionPrefill';

function getPrefilledTimes(pairs: Pair[], attempts: [PunchType, string][]) {
  const { inAt, outAt } = buildDayPrefill({
    pairs,
    attempts: attempts.map(([type, time]) =>
      buildPunch({ type, at: buildTimestamp(time) }),
    ),
  });
  return [inAt, outAt].map(
    instant => instant && getClockTime(instant, TIMEZONE),
  );
}

it('leaves both times empty on a day without punches', () => {
  expect(getPrefilledTimes([], [])).toEqual([undefined, undefined]);
});

it('invents no out time for a missed out', () => {
  expect(getPrefilledTimes([buildPair('07:56')], [['in', '07:56:30']])).toEqual(
    ['07:56', undefined],
  );
});

it('ends a missed out at the last refused out', () => {
  expect(
    getPrefilledTimes(
      [buildPair('08:00')],
      [
        ['out', '18:42'],
        ['out', '18:40'],
      ],
    ),
  ).toEqual(['08:00', '18:42']);
});

it('does not end a missed out with the out of a later pair', () => {
  const pairs = [buildPair('08:00'), buildPair('13:00', '17:00')];

  expect(getPrefilledTimes(pairs, [['out', '17:00']])).toEqual([
    '08:00',
    undefined,
  ]);
});

it('joins a refused in to the out that followed it', () => {
  expect(
    getPrefilledTimes(
      [],
      [
        ['in', '07:30'],
        ['out', '17:00'],
      ],
    ),
  ).toEqual(['07:30', '17:00']);
});

it('extends a pair back to an earlier refused in', () => {
  expect(
    getPrefilledTimes([buildPair('08:40', '17:00')], [['in', '07:55']]),
  ).toEqual(['07:55', '17:00']);
});

it('extends a pair to a later refused out', () => {
  expect(
    getPrefilledTimes([buildPair('08:00', '17:00')], [['out', '19:00']]),
  ).toEqual(['08:00', '19:00']);
});

it('fills only the out time when the in is missing', () => {
  expect(getPrefilledTimes([], [['out', '17:00']])).toEqual([
    undefined,
    '17:00',
  ]);
});

it('takes the last pair when every punch was counted', () => {
  const pairs = [buildPair('08:00', '12:00'), buildPair('13:00', '17:00')];

  expect(getPrefilledTimes(pairs, [['out', '12:00:45']])).toEqual([
    '13:00',
    '17:00',
  ]);
});
