import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '../../../components/controls/LinkButton';
import { Avatar } from '../../../components/display/Avatar';
import { Text } from '../../../components/display/Text';
import { ListRow } from '../../../components/layout/ListRow';
import { joinDetails } from '../../../domain/formatter';
import { getRefusalTitle } from '../../../domain/punchMessages';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { useClockValue } from '../../../hooks/useClock';
import { hasRepeatedFaceFailures, isFaceFailure } from '../faceFailures';
import type { PunchSubmission } from '../usePunchSubmission';
import type { CrewEntry, ProxyPunchFlow } from './useProxyPunchFlow';

/** Refusals that a new photo cannot change. */
const FINAL_REFUSAL_CODES = [
  'missed_out_unconfirmed',
  'not_assigned',
  'outside_window',
];
/** Refusals that ask for the other of a proxy punch's two methods. */
const METHOD_REFUSAL_CODES = ['face_not_enrolled', 'method_not_allowed'];

interface CrewRefusalRowProps {
  entry: CrewEntry;
  punch: QueuedPunch;
  code: string;
  flow: ProxyPunchFlow;
  submission: PunchSubmission;
}

export function CrewRefusalRow({
  entry,
  punch,
  code,
  flow,
  submission,
}: CrewRefusalRowProps): ReactElement {
  const { t } = useTranslation();
  const { member, method } = entry;
  const attempts = [
    punch,
    ...submission.dismissedPunches.filter(({ userId }) => userId === member.id),
  ];
  const isSelfieOffered = useClockValue(
    now =>
      member.role.selfieFallback &&
      isFaceFailure(punch) &&
      hasRepeatedFaceFailures(attempts, now),
  );
  const label = isSelfieOffered
    ? t('punch.proxy.usePhoto')
    : t('punch.result.retake');

  function retakePhoto(): void {
    const otherMethod = method === 'face' ? 'selfie' : 'face';
    const isMethodChanged =
      isSelfieOffered || METHOD_REFUSAL_CODES.includes(code);
    submission.dismissRefusal(punch);
    flow.retakePhoto(entry, isMethodChanged ? otherMethod : method);
  }

  return (
    <ListRow
      leading={<Avatar name={member.displayName} statusTone="danger" />}
      title={member.displayName}
      subtitle={
        <Text variant="caption" color="danger">
          {getRefusalTitle(code, t)}
        </Text>
      }
      action={
        !FINAL_REFUSAL_CODES.includes(code) && (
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
