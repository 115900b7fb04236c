import {
  buildPair,
  buildQueuedPunch,
  buildTimestamp,
} from '../test-support/builders';
import { applyQueuedPunches, countLiveMinutes } from './liveDay';

it('closes the open pair with a queued out, in whole minutes', () => {
  const out = buildQueuedPunch({ type: 'out', at: buildTimestamp('12:30:59') });

  expect(applyQueuedPunches([buildPair('08:00')], [out])).toEqual([
    buildPair('08:00', '12:30'),
  ]);
});

it('ignores an unconfirmed in while a pair is open', () => {
  const duplicate = buildQueuedPunch({ at: buildTimestamp('09:00') });

  expect(applyQueuedPunches([buildPair('08:00')], [duplicate])).toEqual([
    buildPair('08:00'),
  ]);
});

it('turns the open pair into a missed out on a confirmed in', () => {
  const punch = buildQueuedPunch({
    at: buildTimestamp('13:00'),
    confirmMissedOut: true,
  });

  const pairs = applyQueuedPunches([buildPair('08:00')], [punch]);

  expect(pairs.map(pair => pair.state)).toEqual(['missed_out', 'open']);
});

it('closes nothing with an out after day end', () => {
  const out = buildQueuedPunch({
    type: 'out',
    at: buildTimestamp('08:00', '2027-03-02'),
  });

  expect(applyQueuedPunches([buildPair('08:00')], [out])[0].outAt).toBeNull();
});

it("does not reopen a day with a punch that is older than the server's last one", () => {
  const pairs = [buildPair('08:30', '17:00')];

  expect(applyQueuedPunches(pairs, [buildQueuedPunch()])).toEqual(pairs);
});

it('stops counting an open pair at day end', () => {
  const pairs = [buildPair('08:00', '12:00'), buildPair('13:00')];

  expect(
    countLiveMinutes(pairs, Date.parse(buildTimestamp('00:01', '2027-03-02'))),
  ).toBe(240);
});
