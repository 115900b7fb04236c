import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../../api/generated/types.gen';
import { Button } from '../../../components/controls/Button';
import { Banner } from '../../../components/feedback/Banner';
import { Instruction } from '../../../components/feedback/Instruction';
import { CardGroup } from '../../../components/layout/CardGroup';
import { Screen } from '../../../components/screen/Screen';
import { useDeviceServices } from '../../../device/DeviceServicesContext';
import { useErrorMessage } from '../../../hooks/useErrorMessage';
import { useEnrolFaceMutation } from '../../../store/endpoints/faces';
import { CaptureRow } from './CaptureRow';
import type { Consent } from './ConsentStep';
import { EnrolFaceHeader } from './EnrolFaceHeader';
import { EnrolmentWarnings } from './EnrolmentWarnings';
import { findCaptureProblem, type Pose, POSES } from './poses';
import type { Captures } from './useCaptures';

interface ReviewStepProps {
  member: TeamMember;
  consent: Consent;
  captures: Captures;
  onRetake: (pose: Pose) => void;
  onSaved: () => void;
}

export function ReviewStep({
  member,
  consent,
  captures,
  onRetake,
  onSaved,
}: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { photoStore, haptics } = useDeviceServices();
  const getErrorMessage = useErrorMessage();
  const [enrolFace, { error, isLoading }] = useEnrolFaceMutation();
  const needsRetake = POSES.some(pose => findCaptureProblem(error?.code, pose));

  async function saveEnrolment(): Promise<void> {
    const result = await enrolFace({
      userId: member.id,
      front: photoStore.createUploadPart(captures.front),
      left: photoStore.createUploadPart(captures.left),
      right: photoStore.createUploadPart(captures.right),
      ...consent,
    });
    haptics.playFeedback(result.error ? 'error' : 'success');
    if (!result.error) {
      onSaved();
    }
  }

  return (
    <Screen
      header={<EnrolFaceHeader step="review" />}
      footer={
        <>
          {error ? (
            <Banner
              tone="danger"
              message={
                needsRetake ? t('faces.review.refused') : getErrorMessage(error)
              }
            />
          ) : (
            <EnrolmentWarnings member={member} />
          )}
          <Button
            label={
              member.faceEnrolledAt
                ? t('faces.review.replace')
                : t('faces.review.save')
            }
            isBusy={isLoading}
            isDisabled={needsRetake}
            onPress={saveEnrolment}
          />
        </>
      }
    >
      <Instruction
        title={t('faces.review.title')}
        body={t('faces.review.body', { name: member.displayName })}
      />
      <CardGroup>
        {POSES.map(pose => (
          <CaptureRow
            key={pose}
            pose={pose}
            photoFileName={captures[pose]}
            problem={findCaptureProblem(error?.code, pose)}
            isDisabled={isLoading}
            onRetake={() => onRetake(pose)}
          />
        ))}
      </CardGroup>
    </Screen>
  );
}
