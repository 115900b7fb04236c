import { countCorrectionMinutes } from './correctionSchema';

it('counts a night shift over the start of DST as 7 hours', () => {
  const times = { date: '2027-03-13', inAt: '22:00', outAt: '06:00' };

  expect(countCorrectionMinutes(times, 'America/New_York')).toBe(7 * 60);
});
