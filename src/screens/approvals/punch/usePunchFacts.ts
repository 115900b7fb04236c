import { useTranslation } from 'react-i18next';

import type { Punch } from '../../../api/generated/types.gen';
import { joinDetails } from '../../../domain/formatter';
import { getLocalDate } from '../../../domain/time';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';

interface PunchFacts {
  location: string;
  phoneTime: string;
  receivedTime: string;
}

/** Formats where and when a punch was made. Its two times carry their dates only if those differ. */
export function usePunchFacts(punch: Punch): PunchFacts {
  const { t } = useTranslation();
  const { timezone } = useProfile().company;
  const { formatDateTime, formatDistance, formatTime } = useFormatter();
  const isSameDate =
    getLocalDate(punch.at, timezone) === getLocalDate(punch.serverAt, timezone);
  const formatInstant = isSameDate ? formatTime : formatDateTime;

  return {
    location: joinDetails(
      t('punch.result.distanceFromSite', {
        distance: formatDistance(punch.distanceM),
      }),
      `±${formatDistance(punch.accuracyM)}`,
    ),
    phoneTime: formatInstant(punch.at),
    receivedTime: formatInstant(punch.serverAt),
  };
}
