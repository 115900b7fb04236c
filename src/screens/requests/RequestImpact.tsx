import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';

import type { AnyRequest, UserReference } from '../../api/generated/types.gen';
import { IconCaption } from '../../components/display/IconCaption';
import { Text } from '../../components/display/Text';
import { useFormatter } from '../../hooks/useFormatter';
import { AllowanceImpacts } from './AllowanceImpacts';

/** What a pending request would change: the facts on which it is decided. */
export function RequestImpact({
  request,
}: {
  request: AnyRequest;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatDuration } = useFormatter();

  if (request.kind === 'leave') {
    return (
      <>
        {request.canReject && (
          <AwayTeammates teammates={request.awayTeammates} />
        )}
        <AllowanceImpacts impacts={request.allowanceImpacts} />
      </>
    );
  }
  if (request.kind === 'overtime') {
    return (
      <IconCaption icon={Clock}>
        {t('requests.impact.worked', {
          duration: formatDuration(request.workedMinutes),
        })}
      </IconCaption>
    );
  }
  return (
    <>
      {request.hoursChanges.map(({ date, minutesBefore, minutesAfter }) => {
        const isOwnDate = date === request.date;
        return (
          <IconCaption
            key={date}
            icon={isOwnDate ? Clock : TriangleAlert}
            tone={isOwnDate ? undefined : 'warning'}
          >
            <Trans
              i18nKey={
                isOwnDate
                  ? 'requests.impact.hours'
                  : 'requests.impact.otherDateHours'
              }
              values={{
                date: formatDate(date, 'short'),
                before: formatDuration(minutesBefore),
                after: formatDuration(minutesAfter),
              }}
              components={{ strong: <Text variant="captionStrong" /> }}
            />
          </IconCaption>
        );
      })}
    </>
  );
}

function AwayTeammates({
  teammates,
}: {
  teammates: UserReference[];
}): ReactElement {
  const { t } = useTranslation();
  const names = teammates.map(({ displayName }) => displayName).join(', ');

  return (
    <IconCaption icon={Users}>
      {teammates.length > 0
        ? t('requests.impact.away', { count: teammates.length, names })
        : t('requests.impact.nobodyAway')}
    </IconCaption>
  );
}
