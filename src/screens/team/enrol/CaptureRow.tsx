import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { PunchPhoto } from '../../../components/attendance/PunchPhoto';
import { LinkButton } from '../../../components/controls/LinkButton';
import { Text } from '../../../components/display/Text';
import { ListRow } from '../../../components/layout/ListRow';
import { radii } from '../../../theme/tokens';
import type { CaptureProblem, Pose } from './poses';

interface CaptureRowProps {
  pose: Pose;
  photoFileName: string;
  problem: CaptureProblem | undefined;
  isDisabled: boolean;
  onRetake: () => void;
}

export function CaptureRow({
  pose,
  photoFileName,
  problem,
  isDisabled,
  onRetake,
}: CaptureRowProps): ReactElement {
  const { t } = useTranslation();
  const poseName = t(`faces.pose.${pose}.name`);

  return (
    <ListRow
      leading={<PunchPhoto source={{ photoFileName }} style={styles.photo} />}
      title={poseName}
      subtitle={
        problem && (
          <Text variant="caption" color="danger">
            {t(`faces.problem.${problem}`)}
          </Text>
        )
      }
      action={
        <LinkButton
          label={t('punch.result.retake')}
          aria-label={t('faces.review.retakePose', { pose: poseName })}
          isDisabled={isDisabled}
          onPress={onRetake}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 90, borderRadius: radii.input },
});
