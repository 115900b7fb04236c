import { EnrolmentBanner } from './EnrolmentBanner';
import { MissedOutBanner } from '../../components/attendance/MissedOutBanner';
import { useMissedOutDate } from './useMissedOutDate';
import { type ReactElement, useEffect } from 'react';

import { SyncBanner } from '../../components/attendance/SyncBanner';
import { CardSkeleton } from '../../components/feedback/CardSkeleton';
import { QueryFallback } from '../../components/query/QueryFallback';
import { StaleDataBanner } from '../../components/query/StaleDataBanner';
import { Screen } from '../../components/screen/Screen';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { api, TAG_TYPES } from '../../store/api';
import { useGetTodayQuery } from '../../store/endpoints/attendance';
import { useAppDispatch } from '../../store/hooks';
import { TeamCard } from '../team/board/TeamCard';
import { HomeHeader } from './HomeHeader';
import { OwnShortcuts } from './OwnShortcuts';
import { SiteCard } from './SiteCard';
import { TodayCard } from './TodayCard';
import { WeekCard } from './WeekCard';

export function HomeScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { role } = useProfile();
  const { liveDay, schedule, summary } = useToday();
  const missedOutDate = useMissedOutDate(liveDay);
  const todayQuery = useGetTodayQuery();
  const { refetch } = todayQuery;

  // The app can stay open into the next work date.
  useEffect(() => void refetch(), [liveDay.date, refetch]);

  async function refreshAllData(): Promise<void> {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
    await refetch();
  }

  return (
    <Screen
      header={<HomeHeader liveDay={liveDay} />}
      onRefresh={refreshAllData}
    >
      <SyncBanner fallback={<StaleDataBanner query={todayQuery} />} />
      <EnrolmentBanner />
      {missedOutDate && <MissedOutBanner date={missedOutDate} />}
      {summary || liveDay.latestPair ? (
        <TodayCard
          liveDay={liveDay}
          schedule={schedule}
          summary={summary?.date === liveDay.date ? summary : undefined}
        />
      ) : (
        <QueryFallback
          query={todayQuery}
          skeleton={<CardSkeleton bodyHeight={200} />}
        />
      )}
      <SiteCard liveDay={liveDay} />
      {role.isSupervisor ? <OwnShortcuts /> : <WeekCard liveDay={liveDay} />}
      {role.isSupervisor && <TeamCard />}
    </Screen>
  );
}
