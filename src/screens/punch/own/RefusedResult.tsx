import { useNavigation } from '@react-navigation/native';
import ScanFace from 'lucide-react-native/icons/scan-face';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import type { LabelledAction } from '../../../components/controls/Touchable';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Screen } from '../../../components/screen/Screen';
import {
  getRefusalAdvice,
  getRefusalTitle,
} from '../../../domain/punchMessages';
import type { QueuedPunch } from '../../../domain/queuedPunch';
import { useClockValue } from '../../../hooks/useClock';
import { useProfile } from '../../../hooks/useProfile';
import { useToday } from '../../../hooks/useToday';
import { hasRepeatedFaceFailures, isFaceFailure } from '../faceFailures';
import type { PunchSubmission } from '../usePunchSubmission';
import type { OwnPunchFlow } from './useOwnPunchFlow';

interface RefusedResultProps {
  header: ReactNode;
  punch: QueuedPunch;
  code: string;
  flow: OwnPunchFlow;
  submission: PunchSubmission;
  onRequestCorrection: () => void;
}

export function RefusedResult({
  header,
  punch,
  code,
  flow,
  submission,
  onRequestCorrection,
}: RefusedResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { role } = useProfile();
  const { summary } = useToday();
  const attempts = [
    punch,
    ...submission.dismissedPunches,
    ...(summary?.punches ?? []),
  ];
  const isFaceExhausted = useClockValue(
    now => isFaceFailure(punch) && hasRepeatedFaceFailures(attempts, now),
  );

  const fallbackAdvice = role.selfieFallback
    ? t('punch.result.selfieOffer')
    : t('punch.result.askSupervisor');

  /** The first action is the main one. */
  function listActions(): LabelledAction[] {
    const done = {
      label: t('common.done'),
      onPress: () => navigation.goBack(),
    };
    const correction = {
      label: t('requests.correction.title'),
      onPress: onRequestCorrection,
    };
    const lastAction =
      punch.type === 'out'
        ? correction
        : { ...done, label: t('common.notNow') };
    if (code === 'outside_window') {
      return [correction, done];
    }
    if (code === 'missed_out_unconfirmed') {
      return [
        done,
        {
          label: t('punch.result.confirmMissedOut'),
          onPress: flow.startAttempt,
        },
      ];
    }
    if (!isFaceFailure(punch)) {
      return [
        { label: t('punch.tryAgain'), onPress: flow.showSiteStep },
        lastAction,
      ];
    }
    const retake = { label: t('punch.tryAgain'), onPress: flow.startAttempt };
    const selfie = {
      label: t('punch.result.useSelfie'),
      onPress: flow.startSelfieFallback,
    };
    return isFaceExhausted && role.selfieFallback
      ? [selfie, retake]
      : [retake, lastAction];
  }

  return (
    <Screen
      header={header}
      footer={listActions().map(({ label, onPress }, index) => (
        <Button
          key={label}
          variant={index === 0 ? 'primary' : 'text'}
          label={label}
          onPress={() => {
            submission.dismissRefusal(punch);
            onPress();
          }}
        />
      ))}
    >
      <EmptyState
        icon={isFaceFailure(punch) ? ScanFace : X}
        tone="danger"
        title={getRefusalTitle(code, t)}
        body={isFaceExhausted ? fallbackAdvice : getRefusalAdvice(code, t)}
      />
    </Screen>
  );
}
