import type { AttendanceRequest } from '../api/generated/types.gen';
import { useListRequestsInfiniteQuery } from '../store/endpoints/requests';

/** Returns the pending corrections of `userId`, or of the signed-in user, by work date. */
export function usePendingCorrections(
  userId?: string,
): Map<string, AttendanceRequest> {
  const { currentData } = useListRequestsInfiniteQuery({
    category: 'attendance',
    status: 'pending',
    userId,
  });
  const requests = currentData?.pages.flatMap(page => page.results) ?? [];

  return new Map(
    requests.flatMap(request =>
      request.kind === 'correction' ? [[request.date, request]] : [],
    ),
  );
}
