import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../../components/controls/LinkButton';
import { Avatar } from '../../../components/display/Avatar';
import { StatusChip } from '../../../components/display/StatusChip';
import { Text } from '../../../components/display/Text';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../domain/formatter';
import { getRefusalTitle } from '../../../domain/punchMessages';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { useClockValue } from '../../../hooks/useClock';
import { useFormatter } from '../../../hooks/useFormatter';
import { hasRepeatedFaceFailures } from '../faceFailures';
import type { PunchSubmission } from '../usePunchSubmission';
import type { CrewEntry, ProxyPunchFlow } from './useProxyPunchFlow';

/** Refusals that a new photo cannot change. */
const FINAL_REFUSAL_CODES = [
  'missed_out_unconfirmed',
  'not_assigned',
  'outside_window',
];

interface CrewResultRowProps {
  entry: CrewEntry;
  punch: QueuedPunch;
  flow: ProxyPunchFlow;
  submission: PunchSubmission;
}

export function CrewResultRow({
  entry,
  punch,
  flow,
  submission,
}: CrewResultRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { member } = entry;
  const { delivery } = punch;
  const attempts = [
    punch,
    ...submission.dismissedPunches.filter(({ userId }) => userId === member.id),
  ];
  const isSelfieOffered = useClockValue(
    now => member.role.selfieFallback && hasRepeatedFaceFailures(attempts, now),
  );

  if (delivery.status === 'rejected') {
    const label = isSelfieOffered
      ? t('punch.proxy.usePhoto')
      : t('punch.result.retake');
    const retakePhoto = (): void => {
      submission.dismissRefusal(punch);
      flow.retakePhoto(
        entry,
        isSelfieOffered || delivery.code === 'face_not_enrolled'
          ? 'selfie'
          : entry.method,
      );
    };
    return (
      <ListRow
        leading={<Avatar name={member.displayName} statusTone="danger" />}
        title={member.displayName}
        subtitle={
          <Text variant="caption" color="danger">
            {getRefusalTitle(delivery.code, t)}
          </Text>
        }
        action={
          !FINAL_REFUSAL_CODES.includes(delivery.code) && (
            <LinkButton
              label={label}
              aria-label={joinDetails(label, member.displayName)}
              onPress={retakePhoto}
            />
          )
        }
      />
    );
  }
  const isAccepted = delivery.status === 'sent' && delivery.flags.length === 0;
  const sentLabel = isAccepted
    ? t('punch.outcome.accepted')
    : t('punch.outcome.flagged');
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={joinDetails(
        t(`punch.type.${punch.type}`),
        formatTime(punch.at),
      )}
      trailing={
        <StatusChip
          tone={isAccepted ? 'success' : 'warning'}
          label={delivery.status === 'sent' ? sentLabel : t('sync.pending')}
        />
      }
    />
  );
}
