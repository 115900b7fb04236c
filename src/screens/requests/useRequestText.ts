import { useTranslation } from 'react-i18next';

import type {
  AnyRequest,
  AttendanceRequest,
  LeaveRequest,
} from '../../api/generated/types.gen';
import { joinDetails } from '../../domain/formatter';
import { useLocalDate } from '../../hooks/useClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useProfile } from '../../hooks/useProfile';

interface RequestText {
  /** For example "Annual leave". */
  getTitle: (request: AnyRequest) => string;
  /** For example "18–20 Jan · 3 days". */
  getSummary: (request: AnyRequest) => string;
  /** Says who a pending request waits for. */
  getWaitingText: (request: AnyRequest) => string;
}

export function useRequestText(): RequestText {
  const { t } = useTranslation();
  const { user } = useProfile();
  const { formatDate, formatDateRange, formatDuration, formatNumber } =
    useFormatter();
  const currentYear = useLocalDate().slice(0, 4);

  function getLeaveSummary({
    start,
    end,
    halfDay,
    dayCount,
  }: LeaveRequest): string {
    const dates = formatDateRange({ from: start, to: end });
    const year = end.slice(0, 4);
    return joinDetails(
      year === currentYear ? dates : `${dates} ${year}`,
      halfDay
        ? t('leave.halfDaySummary')
        : t('leave.dayCount', {
            count: dayCount,
            days: formatNumber(dayCount),
          }),
    );
  }

  function getAttendanceSummary(request: AttendanceRequest): string {
    return joinDetails(
      formatDate(request.date, 'short'),
      request.kind === 'overtime'
        ? formatDuration(request.requestedMinutes)
        : `${request.inAt} – ${request.outAt}`,
    );
  }

  function getWaitingText({ approver }: AnyRequest): string {
    if (!approver) {
      return t('requests.noApprover');
    }
    return approver.id === user.id
      ? t('requests.waitingForYou')
      : t('requests.waitingFor', { name: approver.displayName });
  }

  return {
    getTitle: request =>
      request.kind === 'leave'
        ? t(`timesheet.leaveType.${request.type}`)
        : t(`requests.kind.${request.kind}`),
    getSummary: request =>
      request.kind === 'leave'
        ? getLeaveSummary(request)
        : getAttendanceSummary(request),
    getWaitingText,
  };
}
