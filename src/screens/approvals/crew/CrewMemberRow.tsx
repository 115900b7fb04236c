import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MissedOut } from '../../../api/generated/types.gen';
import { Avatar } from '../../../components/display/Avatar';
import { Text } from '../../../components/display/Text';
import { ChoiceRow } from '../../../components/forms/ChoiceRow';
import { joinDetails } from '../../../domain/formatter';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useFormatter } from '../../../hooks/useFormatter';
import { useProfile } from '../../../hooks/useProfile';
import { countCorrectionMinutes } from '../../requests/correction/correctionSchema';

interface CrewMemberRowProps {
  missedOut: MissedOut;
  /** The crew's out time, or empty until it is chosen. */
  outAt: string;
  error: unknown;
  isSelected: boolean;
  onPress: () => void;
}

/** A member with the hours that their correction would give them. */
export function CrewMemberRow({
  missedOut: { userName, pair },
  outAt,
  error,
  isSelected,
  onPress,
}: CrewMemberRowProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProfile().company;
  const { formatDuration, formatTime } = useFormatter();
  const getErrorMessage = useErrorMessage();
  const inAt = formatTime(pair.inAt);
  const hours =
    isSelected && outAt
      ? joinDetails(
          `${inAt} – ${outAt}`,
          formatDuration(
            countCorrectionMinutes(
              { date: pair.workDate, inAt, outAt },
              timezone,
            ),
          ),
        )
      : joinDetails(`${inAt} – ${t('timesheet.noOut')}`, pair.siteName);

  return (
    <ChoiceRow
      role="checkbox"
      leading={<Avatar name={userName} />}
      title={userName}
      subtitle={
        error ? (
          <>
            {hours}
            {'\n'}
            <Text variant="captionStrong" color="danger">
              {getErrorMessage(error)}
            </Text>
          </>
        ) : (
          hours
        )
      }
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
