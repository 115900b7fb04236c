import { useEffect, useMemo } from 'react';

import type { QueryResult } from '../../../components/query/queryResult';
import { listPunchesAfterRead } from '../../../domain/queuedPunch';
import { useCurrentMinute, useLocalDate } from '../../../hooks/useClock';
import { useFallbackPolling } from '../../../hooks/useFallbackPolling';
import { useGetTeamBoardQuery } from '../../../store/endpoints/team';
import { useAppSelector } from '../../../store/hooks';
import { selectQueuedPunches } from '../../../store/punchQueueSlice';
import { buildLiveMembers, type LiveMember } from './liveMembers';

interface TeamBoardState {
  query: QueryResult<unknown>;
  members: LiveMember[];
}

export function useTeamBoard(): TeamBoardState {
  const query = useGetTeamBoardQuery(undefined, useFallbackPolling());
  const queuedPunches = useAppSelector(selectQueuedPunches);
  const now = useCurrentMinute();
  const localDate = useLocalDate();
  const { data: board, refetch } = query;

  // No event announces a new date.
  useEffect(() => void refetch(), [localDate, refetch]);

  const members = useMemo(
    () =>
      board
        ? buildLiveMembers(
            board.members,
            listPunchesAfterRead(queuedPunches, board.requestedAt),
            now,
          )
        : [],
    [board, queuedPunches, now],
  );
  return { query, members };
}
