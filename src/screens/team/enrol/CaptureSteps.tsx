import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { TeamMember } from '../../../api/generated/types.gen';
import { CaptureScreen } from '../../../components/camera/CaptureScreen';
import { StatusChip } from '../../../components/display/StatusChip';
import { DiscardSheet } from '../../../components/sheets/DiscardSheet';
import { useProfile } from '../../../hooks/useProfile';
import type { Consent } from './ConsentStep';
import { EnrolFaceHeader } from './EnrolFaceHeader';
import { type Pose, POSES } from './poses';
import { ReviewStep } from './ReviewStep';
import { hasEveryPose, useCaptures } from './useCaptures';

interface CaptureStepsProps {
  member: TeamMember;
  consent: Consent;
  onSaved: () => void;
}

/** Takes each pose in turn, then shows the review, from which any pose can be taken again. */
export function CaptureSteps({
  member,
  consent,
  onSaved,
}: CaptureStepsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useProfile();
  const { captures, setCapture } = useCaptures();
  const [retakePose, setRetakePose] = useState<Pose | null>(null);
  const currentPose = retakePose ?? POSES.find(pose => !captures[pose]);

  return (
    <>
      {currentPose && (
        <CaptureScreen
          header={<EnrolFaceHeader step="capture" />}
          badge={
            <StatusChip
              tone="neutral"
              icon={Camera}
              label={t('faces.photoProgress', {
                photoNumber: POSES.indexOf(currentPose) + 1,
                photoCount: POSES.length,
              })}
            />
          }
          title={t(`faces.pose.${currentPose}.title`)}
          hint={t(`faces.pose.${currentPose}.hint`)}
          initialFacing={member.id === user.id ? 'front' : 'back'}
          onCapture={photoFileName => {
            setCapture(currentPose, photoFileName);
            setRetakePose(null);
          }}
          onClose={() => navigation.goBack()}
        />
      )}
      {!currentPose && hasEveryPose(captures) && (
        <ReviewStep
          member={member}
          consent={consent}
          captures={captures}
          onRetake={setRetakePose}
          onSaved={onSaved}
        />
      )}
      <DiscardSheet
        hasUnsavedInput={captures.front !== undefined}
        body={t('faces.discardBody')}
      />
    </>
  );
}
