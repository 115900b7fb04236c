import type { LiveDay } from '../../domain/liveDay';
import { getPeriod } from '../../domain/time';
import { usePendingCorrections } from '../../hooks/usePendingCorrections';
import { useListDaysQuery } from '../../store/endpoints/attendance';

/** Returns the latest date, of this week or of the latest pair, with a missed out and no pending correction. */
export function useMissedOutDate(liveDay: LiveDay): string | undefined {
  const { currentData: days = [] } = useListDaysQuery(
    getPeriod(liveDay.date, 'isoWeek'),
  );
  const pendingCorrections = usePendingCorrections();
  const earlierDates = days
    .filter(day => day.hasMissedOut && day.date < liveDay.date)
    .map(day => day.date);
  const liveDates = [liveDay.latestPair, ...liveDay.pairs].flatMap(pair =>
    pair && !pair.outAt && pair !== liveDay.openPair ? [pair.workDate] : [],
  );

  return [...earlierDates, ...liveDates]
    .filter(date => !pendingCorrections.has(date))
    .at(-1);
}
